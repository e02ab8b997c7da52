import { CHARTS } from '../../../test/phone/picturesCharts';
import type { Request } from '../../../test/phone/sqliteConnection';
import { sqliteModule } from '../../../test/phone/sqliteModule';
import { CACHE } from '../system/disk';
import type { ModuleContext } from './context';

type Callback = (...results: unknown[]) => void;

/** Has whatever methods the simulated phone's native module has. */
export const blocker = ({ engine, system }: ModuleContext) =>
  engine.promising({ ...system.running().process.modules.get('bridge') });

export function sqlite({ engine, system }: ModuleContext) {
  // The simulated phone gives its database another name in each process.
  const name = system.running().host.databaseName;
  const copying = (callback: Callback) => (result: unknown) => callback(engine.copyIn(result));

  return {
    open: (_options: unknown, done: Callback, fail: Callback) =>
      sqliteModule.open({ name }, done, copying(fail)),
    close: (_options: unknown, done: Callback, fail: Callback) =>
      sqliteModule.close({ path: name }, done, copying(fail)),
    delete: (_options: unknown, done: Callback, fail: Callback) =>
      sqliteModule.delete({ path: name }, done, copying(fail)),
    backgroundExecuteSqlBatch: ({ executes }: { executes: Request[] }, done: Callback) =>
      sqliteModule.backgroundExecuteSqlBatch(
        { dbargs: { dbname: name }, executes: structuredClone(executes) },
        copying(done),
      ),
  };
}

export function asyncStorage({ engine, system }: ModuleContext) {
  const { values } = system.phone.flags;
  const answer = (done: Callback, work: () => unknown) =>
    void engine.promise(work).then((result) => done(null, result));

  return {
    multiGet: (keys: string[], done: Callback) =>
      answer(done, () => keys.map((key) => [key, values.get(key) ?? null])),
    multiSet: (pairs: [string, string][], done: Callback) =>
      answer(done, () => pairs.forEach(([key, value]) => values.set(key, value))),
    multiRemove: (keys: string[], done: Callback) =>
      answer(done, () => keys.forEach((key) => values.delete(key))),
    clear: (done: Callback) => answer(done, () => values.clear()),
  };
}

/** The trader always picks one chart. */
export const imagePicker = ({ engine, system }: ModuleContext) => ({
  launchImageLibrary(_options: unknown, done: Callback) {
    const assets = CHARTS.slice(0, 1).map((chart) => {
      const path = `${CACHE}/rn_image_picker_lib_temp_${system.phone.now()}.png`;
      system.disk.write(path, chart.bytes());
      return { uri: `file://${path}`, width: 640, height: 400 };
    });
    void engine.promise(() => ({ assets })).then(done);
  },
});
