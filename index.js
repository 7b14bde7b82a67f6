// The entry point of release builds. Debug builds load dev/index.ts.
import { AppRegistry } from 'react-native';

import { App } from './App.tsx';
import { name as appName } from './app.json';
import { registerInboxCheck } from './app/features/common/notifications/inboxCheck';
import { getReleaseApiUrl } from './app/services/config/buildConfig';
import { createNativeServices } from './app/services/createNativeServices';

const services = createNativeServices(getReleaseApiUrl());

registerInboxCheck(services);
AppRegistry.registerComponent(appName, () => () => <App services={services} />);
