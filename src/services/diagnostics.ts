import { strToU8 } from 'fflate';

import { localTimeOn } from '@/device/device';
import { diagnosticsFileName } from '@/domain/backup/words';
import { reportOf, type ReportSection, reportText } from '@/domain/diagnostics';
import type { ProtectedApp } from '@/domain/model';

import { version } from '../../package.json';
import type { Monitor } from './backup/monitor';
import { saveDocument } from './backup/saveDocument';
import { readErrors } from './errorLog';
import type { Runner } from './runner';

/** The report is wanted most when the blocker is failing, so it goes without what fails. */
const orNull = <T>(read: Promise<T>) => read.catch(() => null);

export async function readDiagnostics(runner: Runner, apps: ProtectedApp[]) {
  const { blocker, system } = runner.device;
  const [health, snapshot, covers, installed, serviceErrors, appErrors] = await Promise.all([
    orNull(blocker.health()),
    orNull(blocker.readSnapshotState()),
    orNull(blocker.readCoverTimings()),
    orNull(blocker.findApps(apps.map((app) => app.packageId))),
    orNull(blocker.readServiceErrors()),
    readErrors(runner),
  ]);
  const errors = [...appErrors, ...(serviceErrors ?? [])].sort((a, b) => b.at - a.at);
  const installedIds = installed && installed.map((app) => app.packageId);
  return reportOf(
    { version, ...system.readBuild(), health, snapshot, apps, installedIds, covers, errors },
    localTimeOn(runner.device),
  );
}

export const shareDiagnostics = ({ device }: Runner, report: ReportSection[]) =>
  device.system.share(reportText(report));

/** A few lines are written too quickly to show progress. */
const UNWATCHED: Monitor = { advance: () => undefined, finish: () => undefined };

/** Gives true, or null if the trader chose no folder. */
export const saveDiagnostics = (runner: Runner, report: ReportSection[]) =>
  saveDocument(runner, UNWATCHED, diagnosticsFileName, async (sink) => {
    await sink.write(strToU8(reportText(report)));
    return true;
  });
