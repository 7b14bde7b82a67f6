// The entry point of the browser preview.
import { createRoot } from 'react-dom/client';

import { App } from '../../App.tsx';
import type { Services } from '../../app/services/services';
import { PreviewCachedImage } from './standIns/PreviewCachedImage';
import { PreviewDatePicker } from './standIns/PreviewDatePicker';
import { PreviewDirectionContainer } from './standIns/PreviewDirectionContainer';
import { previewGeolocation } from './standIns/previewGeolocation';
import { previewIdentityProviders } from './standIns/previewIdentityProviders';
import { previewImagePicker } from './standIns/previewImagePicker';
import { PreviewMapView } from './standIns/map/PreviewMapView';
import { previewPermissions } from './standIns/previewPermissions';
import { previewSpeech } from './standIns/previewSpeech';
import { previewTokenStorage } from './standIns/previewTokenStorage';
import { showSystemDialog } from './systemDialog';

/** Set by index.html. */
declare const previewApiUrl: string;

const services: Services = {
  apiUrl: previewApiUrl,
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  geolocation: previewGeolocation,
  identityProviders: previewIdentityProviders,
  imagePicker: previewImagePicker,
  permissions: previewPermissions,
  sharing: {
    async shareLink({ url }) {
      await showSystemDialog(url, ['Close']);
    },
  },
  speech: previewSpeech,
  splash: { hideSplash: () => Promise.resolve() },
  tokenStorage: previewTokenStorage,
  CachedImage: PreviewCachedImage,
  DatePicker: PreviewDatePicker,
  DirectionContainer: PreviewDirectionContainer,
  MapView: PreviewMapView,
};

createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
