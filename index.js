import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { phoneDevice } from './src/device/phoneDevice';

const host = { device: phoneDevice, databaseName: 'dawnlatch.db' };

registerRootComponent(() => createElement(App, { host }));
