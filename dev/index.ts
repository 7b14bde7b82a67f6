// The entry point of debug builds on a phone.
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { createNativeServices } from '../app/services/createNativeServices';
import { DevApp } from './DevApp';
import { getDevApiUrl } from './getDevApiUrl';

const services = createNativeServices(getDevApiUrl());

AppRegistry.registerComponent(appName, () => () => createElement(DevApp, { services }));
