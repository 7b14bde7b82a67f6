// The entry point of debug builds on a phone.
import { createElement } from 'react';
import { AppRegistry, DevSettings } from 'react-native';

import { registerInboxCheck } from '../app/features/common/notifications/inboxCheck';
import { buildConfig } from '../app/services/config/buildConfig';
import { createNativeServices } from '../app/services/createNativeServices';
import { name as appName } from '../app.json';
import { fakeBilling } from './billing/fakeBilling';
import { DevApp } from './DevApp';
import { getDevApiUrl } from './getDevApiUrl';
import { emitTestNotification } from './push/fakePush';

const nativeServices = createNativeServices(getDevApiUrl());
// The development server accepts only the fake's receipts, and the deployed server that API_URL names only the store's.
const services = buildConfig.apiUrl ? nativeServices : { ...nativeServices, billing: fakeBilling };

DevSettings.addMenuItem('Send a test notification', emitTestNotification);
registerInboxCheck(services);
AppRegistry.registerComponent(appName, () => () => createElement(DevApp, { services }));
