// The entry point of the browser preview.
import { createRoot } from 'react-dom/client';

import { registerInboxCheck } from '../../app/features/common/notifications/inboxCheck';
import { createWebSocketPush } from '../../app/services/device/push/webSocketPush';
import type { Services } from '../../app/services/services';
import { fakeBilling } from '../billing/fakeBilling';
import { DevApp } from '../DevApp';
import { emitTestNotification } from '../push/fakePush';
import { suppressClickAfterDrag } from './mouseDrag';
import { PreviewMapView } from './standIns/map/PreviewMapView';
import { previewBackgroundScheduler } from './standIns/previewBackgroundScheduler';
import { PreviewCachedImage } from './standIns/PreviewCachedImage';
import { PreviewDatePicker } from './standIns/PreviewDatePicker';
import { previewDeviceId } from './standIns/previewDeviceId';
import { PreviewDirectionContainer } from './standIns/PreviewDirectionContainer';
import { previewFilePicker } from './standIns/previewFilePicker';
import { previewGeolocation } from './standIns/previewGeolocation';
import { previewIdentityProviders } from './standIns/previewIdentityProviders';
import { previewImagePicker } from './standIns/previewImagePicker';
import { previewPermissions } from './standIns/previewPermissions';
import { previewSharing } from './standIns/previewSharing';
import { previewSpeech } from './standIns/previewSpeech';
import { previewSystemNotifications } from './standIns/previewSystemNotifications';
import { previewTokenStorage } from './standIns/previewTokenStorage';
import { PreviewVideoPlayer } from './standIns/PreviewVideoPlayer';

/** Set by index.html. */
declare const previewApiUrl: string;

const services: Services = {
  apiUrl: previewApiUrl,
  appearance: { setColorScheme: () => undefined },
  backgroundScheduler: previewBackgroundScheduler,
  billing: fakeBilling,
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  deviceId: previewDeviceId,
  filePicker: previewFilePicker,
  geolocation: previewGeolocation,
  identityProviders: previewIdentityProviders,
  imagePicker: previewImagePicker,
  permissions: previewPermissions,
  push: createWebSocketPush(previewApiUrl, previewPermissions),
  sharing: previewSharing,
  speech: previewSpeech,
  splash: { hideSplash: () => Promise.resolve() },
  systemNotifications: previewSystemNotifications,
  tokenStorage: previewTokenStorage,
  CachedImage: PreviewCachedImage,
  DatePicker: PreviewDatePicker,
  DirectionContainer: PreviewDirectionContainer,
  MapView: PreviewMapView,
  VideoPlayer: PreviewVideoPlayer,
};

// In a browser, React Navigation reads a link's path and query only. A phone also hands it the fragment.
if (location.hash) {
  history.replaceState(null, '', `${location.pathname}?${location.hash.slice(1)}`);
}

suppressClickAfterDrag();
window.addEventListener('keydown', event => {
  if (event.altKey && event.code === 'KeyN') {
    emitTestNotification();
  }
});

registerInboxCheck(services);
createRoot(document.getElementById('root') as HTMLElement).render(<DevApp services={services} />);
