import { isHeld } from './access';
import { isStrict } from './model';

/** A closed day keeps every app that was protected while it was closed. */
export function keepApps({ user: { today, apps, returnedApps } }) {
  if (today.state !== 'closed') return;
  for (const app of today.apps) if (!apps.has(app)) returnedApps.add(app);
  for (const app of [...apps.keys(), ...returnedApps]) today.apps.add(app);
}

/** Apps join and leave the list as Dawnlatch is opened. */
export function updateApps(model) {
  const { apps, newApps, returnedApps } = model.user;
  for (const app of returnedApps) apps.set(app, Infinity);
  returnedApps.clear();
  for (const app of newApps.splice(0)) if (isStrict(model)) apps.set(app, Infinity);
  for (const [app, until] of apps) if (until <= model.real && !isHeld(model)) apps.delete(app);
  keepApps(model);
}
