export interface Appearance {
  /** Applies to what the platform draws: dialogs, pickers, the share sheet and the system bars. */
  setColorScheme: (colorScheme: 'light' | 'dark' | 'system') => void;
}
