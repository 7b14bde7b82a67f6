import { type ComponentType, createContext } from 'react';

import type { Appearance } from './device/appearance/appearance';
import type { BackgroundScheduler } from './device/backgroundScheduler/backgroundScheduler';
import type { Billing } from './device/billing/billing';
import type { CachedImageProps } from './device/cachedImage/cachedImage';
import type { Clipboard } from './device/clipboard/clipboard';
import type { DatePickerProps } from './device/datePicker/datePicker';
import type { DeviceId } from './device/deviceId/deviceId';
import type { DirectionContainerProps } from './device/direction/direction';
import type { FilePicker } from './device/filePicker/filePicker';
import type { Geolocation } from './device/geolocation/geolocation';
import type { IdentityProviders } from './device/identity/identity';
import type { ImagePicker } from './device/imagePicker/imagePicker';
import type { MapViewProps } from './device/map/map';
import type { Permissions } from './device/permissions/permissions';
import type { Push } from './device/push/push';
import type { Sharing } from './device/sharing/sharing';
import type { Speech } from './device/speech/speech';
import type { Splash } from './device/splash/splash';
import type { SystemNotifications } from './device/systemNotifications/systemNotifications';
import type { TokenStorage } from './device/tokenStorage/tokenStorage';
import type { VideoPlayerProps } from './device/video/video';
import { useRequiredContext } from './useRequiredContext';

/** What an entry point hands to the app: the API's address, and each capability that needs a device. */
export interface Services {
  apiUrl: string;
  appearance: Appearance;
  backgroundScheduler: BackgroundScheduler;
  /** `null` on Android, which sells no coins. */
  billing: Billing | null;
  clipboard: Clipboard;
  deviceId: DeviceId;
  filePicker: FilePicker;
  geolocation: Geolocation;
  identityProviders: IdentityProviders;
  imagePicker: ImagePicker;
  permissions: Permissions;
  push: Push;
  sharing: Sharing;
  speech: Speech;
  splash: Splash;
  systemNotifications: SystemNotifications;
  tokenStorage: TokenStorage;
  CachedImage: ComponentType<CachedImageProps>;
  DatePicker: ComponentType<DatePickerProps>;
  DirectionContainer: ComponentType<DirectionContainerProps>;
  /** `null` on an Android build that has no Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
