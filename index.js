import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { listenInBackground } from './src/device/notifications/phoneShade';
import { phoneDevice } from './src/device/phoneDevice';
import { afterAlarm } from './src/services/afterAlarm';
import { createRunner } from './src/services/runner';

const host = { device: phoneDevice, databaseName: 'dawnlatch.db' };

listenInBackground((id) => afterAlarm(createRunner(host), id));

registerRootComponent(() => createElement(App, { host }));
