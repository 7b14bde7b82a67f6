declare module '@env' {
  export const API_URL: string | undefined;
  export const APPLE_REDIRECT_URI: string | undefined;
  export const APPLE_SERVICES_ID: string | undefined;
  export const GOOGLE_IOS_CLIENT_ID: string | undefined;
  export const GOOGLE_MAPS_API_KEY: string | undefined;
  export const GOOGLE_WEB_CLIENT_ID: string | undefined;
}
