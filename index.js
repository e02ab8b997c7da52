import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { listenInBackground } from './src/device/notifications/phoneShade';
import { phoneDevice } from './src/device/phoneDevice';
import { syncReminders } from './src/services/reminders';
import { createRunner } from './src/services/runner';

const host = { device: phoneDevice, databaseName: 'dawnlatch.db' };

// A weekly trigger repeats after 168 hours whatever the clocks do, so each one resets them all.
listenInBackground((triggerId) => syncReminders(createRunner(host), triggerId));

registerRootComponent(() => createElement(App, { host }));
