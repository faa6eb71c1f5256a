import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { getServerUrl } from './src/adapters/serverUrl';
import { App } from './src/App';

const adapters = createNativeAdapters();
const serverUrl = getServerUrl();

registerRootComponent(() => createElement(App, { adapters, serverUrl }));
