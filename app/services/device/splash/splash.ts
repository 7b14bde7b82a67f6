export interface Splash {
  hideSplash: () => Promise<void>;
}
