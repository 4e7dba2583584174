import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import type { ErrorUtils as NativeErrorUtils } from 'react-native';
import { App } from './src/app/App';
import { createNativePlatform } from './src/platform/native/create-native-platform';
import { reportUncaughtErrorsAsNonFatal } from './src/platform/native/uncaught-errors';
import { createServiceHost } from './src/services/service-host';

declare const ErrorUtils: NativeErrorUtils;

// The services start outside React, because a background launch evaluates this file without mounting a component.
const serviceHost = createServiceHost(createNativePlatform());
reportUncaughtErrorsAsNonFatal(ErrorUtils);

registerRootComponent(() => createElement(App, { serviceHost }));
