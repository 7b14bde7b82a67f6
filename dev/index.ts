// The entry point of debug builds on a phone.
import { createElement } from 'react';
import { AppRegistry, DevSettings } from 'react-native';

import { createNativeServices } from '../app/services/createNativeServices';
import { name as appName } from '../app.json';
import { DevApp } from './DevApp';
import { getDevApiUrl } from './getDevApiUrl';
import { emitTestNotification } from './push/fakePush';

const services = createNativeServices(getDevApiUrl());

DevSettings.addMenuItem('Send a test notification', emitTestNotification);
AppRegistry.registerComponent(appName, () => () => createElement(DevApp, { services }));
