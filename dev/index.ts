import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/App';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { keepCoveredScreensLaidOut } from './browser/keepCoveredScreensLaidOut';
import { DEV_PORTS } from './ports';

// End-to-end tests start their services on free ports and pass the addresses in the query string.
const parameters = new URLSearchParams(location.search);
const serverUrl = parameters.get('serverUrl') ?? `http://${location.hostname}:${DEV_PORTS.server}`;
const printServiceUrl =
  parameters.get('printServiceUrl') ?? `http://${location.hostname}:${DEV_PORTS.printService}`;

const adapters = createBrowserAdapters({ printServiceUrl });

keepCoveredScreensLaidOut();
registerRootComponent(() => createElement(App, { adapters, serverUrl }));
