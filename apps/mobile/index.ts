import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/App';
import { createNativePlatform } from './src/platform/native/create-native-platform';
import { createServices } from './src/services/create-services';

// The services start outside React, because a background launch evaluates this file without mounting a component.
const services = createServices(createNativePlatform());

registerRootComponent(() => createElement(App, { services }));
