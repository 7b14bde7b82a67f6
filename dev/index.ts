// The entry point of debug builds on a phone.
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from '../App.tsx';
import { name as appName } from '../app.json';
import { createNativeServices } from '../app/services/createNativeServices';
import { getDevApiUrl } from './getDevApiUrl';

const services = createNativeServices(getDevApiUrl());

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
