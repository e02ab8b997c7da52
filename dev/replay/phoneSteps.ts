function timeUntil(phone, instant) {
  const milliseconds = Date.parse(instant) - phone.now();
  if (milliseconds < 0) throw new Error(`The clock is already past ${instant}.`);
  return milliseconds;
}

/** What happens on the phone while none of Dawnlatch's JavaScript runs. */
export const phoneSteps = {
  launch(phone, { app }) {
    phone.launch(app);
    const covered = phone.covers().some((cover) => cover.packageId === app);
    phone.goHome();
    return { covered };
  },
  wait: (phone, { until }) => phone.wait(timeUntil(phone, until)),
  setClock: (phone, { to }) => phone.setClock(Date.parse(to)),
  setZone: (phone, { zone }) => phone.setZone(zone),
  service: (phone, { on }) => phone.switchService(on),
  kill: (phone) => phone.kill(),
  reboot: (phone, { offUntil }) =>
    phone.reboot({ offFor: offUntil ? timeUntil(phone, offUntil) : 0 }),
};
