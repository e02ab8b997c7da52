import { connect } from '@/db/sqlite/connection';

import { testPhone } from '../support/testPhone';

async function connected() {
  const phone = await testPhone();
  const connection = await connect(phone.openApp().databaseName);
  await connection.batch([['CREATE TABLE t (v)', []]]);
  return { ...connection, calls: phone.faults.record() };
}

test('queries that wait together cross in one call, and each gets its own rows', async () => {
  const { query, calls } = await connected();
  const answers = await Promise.all([
    query('SELECT ? AS v', ['a']),
    query('SELECT v FROM t'),
    query('SELECT ? AS v', ['b']),
  ]);
  expect(answers).toEqual([[{ v: 'a' }], [], [{ v: 'b' }]]);
  expect(calls).toHaveLength(1);
});

test('a query never overtakes a write', async () => {
  const { query, batch } = await connected();
  const [before, , after] = await Promise.all([
    query('SELECT v FROM t'),
    batch([['INSERT INTO t VALUES (?)', [7]]]),
    query('SELECT v FROM t'),
  ]);
  expect([before, after]).toEqual([[], [{ v: 7 }]]);
});

test('a query that fails takes no other with it', async () => {
  const { query } = await connected();
  const answers = await Promise.allSettled(
    ['SELECT 1 AS v', 'SELECT v FROM missing', 'SELECT 3 AS v'].map((sql) => query(sql)),
  );
  expect(answers).toMatchObject([
    { value: [{ v: 1 }] },
    { reason: { message: expect.stringContaining('no such table') } },
    { value: [{ v: 3 }] },
  ]);
});
