import SQLite from 'react-native-sqlite-storage';

import { testPhone } from '../support/testPhone';
import type { Phone } from './phone';

/** The real library, as the app's process would use it. */
async function open(phone: Phone) {
  const name = phone.openApp().databaseName;
  let db;
  await new Promise((resolve, reject) => (db = SQLite.openDatabase({ name }, resolve, reject)));
  return {
    select: (sql, params: unknown[] = []) =>
      new Promise((resolve, reject) =>
        db.executeSql(sql, params, (result) => resolve(result.rows.raw()), reject),
      ),
    batch: (...statements) =>
      new Promise((resolve, reject) => db.sqlBatch(statements, resolve, reject)),
  };
}

async function phoneWithTable() {
  const phone = await testPhone();
  const db = await open(phone);
  await db.batch('CREATE TABLE t (v UNIQUE)');
  const values = () => phone.database.query('SELECT v FROM t').map(({ v }) => v);
  return { phone, db, values };
}

const insert = (value) => ['INSERT INTO t VALUES (?)', [value]];

test('writes bind typed values, and everything else binds text', async () => {
  const { db } = await phoneWithTable();
  await db.batch(...[1_800_000_000_000, 0.5, '7', null].map(insert));
  expect(await db.select('SELECT typeof(v) AS type FROM t ORDER BY rowid')).toEqual(
    ['integer', 'real', 'text', 'null'].map((type) => ({ type })),
  );
  expect(await db.select('SELECT ? AS a, ? AS b', [7, null])).toEqual([{ a: '7', b: '' }]);
});

test('a batch with a bad statement writes nothing', async () => {
  const { db, values } = await phoneWithTable();
  await expect(db.batch(insert(1), insert(1), insert(2))).rejects.toMatchObject({
    message: expect.stringContaining('UNIQUE'),
  });
  expect(values()).toEqual([]);
});

describe.each([
  { nth: 1, when: 'before', kept: [] },
  { nth: 1, when: 'after', kept: [] },
  { nth: 2, when: 'before', kept: [] },
  { nth: 2, when: 'after', kept: [1, 2] },
] as const)('$when write $nth of a batch', ({ nth, when, kept }) => {
  test('a failure is reported, and the connection still works', async () => {
    const { phone, db, values } = await phoneWithTable();
    phone.faults.inject({ kind: 'write', nth, when, effect: 'fail' });
    await expect(db.batch(insert(1), insert(2))).rejects.toMatchObject({
      message: expect.stringContaining('Simulated failure'),
    });
    await db.batch(insert(3));
    expect(values()).toEqual([...kept, 3]);
  });

  test('a kill leaves all of it or none, and the next process can write', async () => {
    const { phone, db, values } = await phoneWithTable();
    const killed = phone.faults.inject({ kind: 'write', nth, when, effect: 'kill' });
    db.batch(insert(1), insert(2));
    await killed;
    await (await open(phone)).batch(insert(3));
    expect(values()).toEqual([...kept, 3]);
  });
});

test('a read can fail, and each statement is counted', async () => {
  const { phone, db } = await phoneWithTable();
  const before = phone.database.statementCount();
  phone.faults.inject({ kind: 'read', effect: 'fail' });
  await expect(db.select('SELECT v FROM t')).rejects.toHaveProperty('message');
  await db.select('SELECT v FROM t');
  await db.batch(insert(1), insert(2));
  expect(phone.database.statementCount() - before).toBe(3);
});

test('foreign keys stay on across an export, but not into the next process', async () => {
  const { phone, db } = await phoneWithTable();
  await db.select('PRAGMA foreign_keys = ON');
  phone.database.export();
  expect(await db.select('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  phone.kill();
  expect(await (await open(phone)).select('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
});

test('a temporary table ends with its process', async () => {
  const { phone, db } = await phoneWithTable();
  await db.batch('CREATE TEMP TABLE scratch (v)');
  phone.kill();
  expect(() => phone.database.query('SELECT v FROM scratch')).toThrow('no such table');
});

test('a corrupt file fails to open and is kept', async () => {
  const phone = await testPhone();
  const noise = Uint8Array.from({ length: 8192 }, (_, index) => index * 31);
  phone.database.load(noise);
  await expect(open(phone)).rejects.toThrow('file is not a database');
  expect(phone.database.export()).toEqual(noise);
});
