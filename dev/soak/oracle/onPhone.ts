import { launch } from './launch';
import { readClocks } from './time';
import { judgeBlocker } from './verdicts';

function tellService(model) {
  if (model.phone.service === 'running') readClocks(model);
}

function startService(model) {
  readClocks(model);
  model.phone.service = 'running';
  if (model.user) model.user.unguardedFor = 0;
}

function switchOff(model) {
  const { user, phone } = model;
  readClocks(model);
  phone.service = 'off';
  if (!user) return;
  if (user.today.state === 'closed') user.today.marks.add('switchedOff');
  judgeBlocker(model, 0);
}

/** Each follows a step on the phone, and returns what its result must hold. */
export const onPhone = {
  launch,
  kill: () => undefined,
  service: (model, { on }) => (on ? startService(model) : switchOff(model)),

  wait({ phone }, { until }) {
    phone.uptime += Date.parse(until) - phone.clock;
    phone.clock = Date.parse(until);
  },

  setClock(model, { to }) {
    model.phone.clock = Date.parse(to);
    tellService(model);
  },

  setZone(model, { zone }) {
    model.phone.zone = zone;
    tellService(model);
  },

  stall(model) {
    tellService(model);
    if (model.phone.service === 'running') model.phone.service = 'stalled';
  },

  install({ phone, user }, { app }) {
    if (phone.installed.includes(app)) return;
    phone.installed.push(app);
    user?.newApps.push(app);
  },

  reboot(model, { offUntil }) {
    const { phone } = model;
    tellService(model);
    if (offUntil) phone.clock = Date.parse(offUntil);
    phone.uptime = 0;
    phone.boot++;
    if (phone.service !== 'off') startService(model);
  },
};
