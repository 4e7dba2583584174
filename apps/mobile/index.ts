import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/App';
import { createNativePlatform } from './src/platform/native/create-native-platform';
import { createServiceHost } from './src/services/service-host';

// The services start outside React, because a background launch evaluates this file without mounting a component.
const serviceHost = createServiceHost(createNativePlatform());

registerRootComponent(() => createElement(App, { serviceHost }));
