export const previewIdentityProviders = {};
