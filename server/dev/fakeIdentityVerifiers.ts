export const fakeIdentityVerifiers = {};
