import { SourceMap } from 'node:module';
import path from 'node:path';
import { Script } from 'node:vm';

import { backup } from '../journeys/backup';
import { hiddenScreens } from '../journeys/hiddenScreens';
import { importing } from '../journeys/importing';
import { lockCycle } from '../journeys/lockCycle';
import { reminder } from '../journeys/reminder';
import type { Project } from '../project';
import { BUNDLE_NAME } from '../runtime/errors';
import { takeJourney } from '../runtime/journey';
import { ZONE } from '../system/system';
import { KEPT_BUNDLE } from './bundle';

const JOURNEYS = [lockCycle, reminder, backup, importing, hiddenScreens];

/** Turns each place in the bundle into a source file and its line. */
function withSourcePlaces(project: Project, text: string) {
  const map = new SourceMap(project.json(`${KEPT_BUNDLE}.map`));
  return text.replace(new RegExp(`${BUNDLE_NAME}:(\\d+):(\\d+)`, 'g'), (place, line, column) => {
    const entry = map.findEntry(line - 1, column - 1);
    if (!('originalSource' in entry)) return place;
    return `${path.relative(project.root, entry.originalSource)}:${entry.originalLine + 1}`;
  });
}

/** Runs the bundle that the `bundle` check last made. */
export async function checkJourneys(project: Project) {
  if (project.find(KEPT_BUNDLE).length === 0) return ['Run the check named "bundle" first.'];
  const bundle = new Script(project.text(KEPT_BUNDLE), { filename: BUNDLE_NAME });
  // The bundle's own Date takes its zone from here.
  process.env.TZ = ZONE;

  const failures: string[] = [];
  for (const journey of JOURNEYS) {
    const failure = await takeJourney(journey, bundle);
    if (failure) failures.push(withSourcePlaces(project, failure));
  }
  return failures;
}
