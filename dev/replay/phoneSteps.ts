function timeUntil(phone, instant) {
  const milliseconds = Date.parse(instant) - phone.now();
  if (milliseconds < 0) throw new Error(`The clock is already past ${instant}.`);
  return milliseconds;
}

/** What happens on the phone while none of Dawnlatch's JavaScript runs. */
export const phoneSteps = {
  launch(phone, { app, answer }) {
    phone.launch(app);
    const cover = phone.covers().find(({ packageId }) => packageId === app);
    const result = {
      covered: cover !== undefined,
      asked: cover?.isPrompt ?? false,
      reason: cover?.reason,
    };
    if (answer && result.asked) phone.answerPrompt();
    phone.goHome();
    return result;
  },
  wait: (phone, { until }) => phone.wait(timeUntil(phone, until)),
  setClock: (phone, { to }) => phone.setClock(Date.parse(to)),
  setZone: (phone, { zone }) => phone.setZone(zone),
  service: (phone, { on }) => phone.switchService(on),
  stall: (phone) => phone.stallService(),
  install: (phone, { app }) => phone.install(app),
  kill: (phone) => phone.kill(),
  reboot: (phone, { offUntil }) =>
    phone.reboot({ offFor: offUntil ? timeUntil(phone, offUntil) : 0 }),
};
