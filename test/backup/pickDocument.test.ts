import { strToU8 } from 'fflate';

import { pickDocument } from '@/services/pickDocument';
import { createRunner } from '@/services/runner';

import { testPhone } from '../support/testPhone';

const LIMIT = 1e6;

async function picking(answer) {
  const phone = await testPhone();
  const runner = createRunner(phone.openApp());
  const calls = phone.faults.record();
  const outcome = pickDocument(runner, LIMIT);
  answer(phone.documents);
  return { phone, calls, outcome };
}

it('gives a file’s name and bytes, and keeps no copy', async () => {
  const bytes = strToU8('Symbol,Profit\n');
  const { phone, outcome } = await picking((picker) => picker.chooseFile(bytes, 'report.csv'));

  expect(await outcome).toEqual({ name: 'report.csv', bytes });
  expect(phone.documents.scratch.size).toBe(0);
});

it('gives nothing when the trader cancels', async () => {
  expect(await (await picking((picker) => picker.cancel())).outcome).toBeNull();
});

it('refuses a file past the limit without copying it', async () => {
  const { calls, outcome } = await picking((picker) =>
    picker.chooseFile(new Uint8Array(LIMIT + 1)),
  );

  await expect(outcome).rejects.toThrow('The limit is 1 MB.');
  expect(calls).not.toContainEqual({ kind: 'documents', name: 'open' });
});

it('refuses a streamed file past the limit without reading it', async () => {
  const phone = await testPhone();
  const runner = createRunner(phone.openApp());
  phone.documents.alwaysChoose(new Uint8Array(LIMIT + 1));
  const streamed = { uri: 'content://stream', name: null, size: 0 };
  jest.spyOn(runner.device.documents, 'pickFile').mockResolvedValue(streamed);
  const calls = phone.faults.record();

  await expect(pickDocument(runner, LIMIT)).rejects.toThrow('The limit is 1 MB.');
  expect(calls).not.toContainEqual({ kind: 'handle', name: 'read' });
  expect(phone.documents.scratch.size).toBe(0);
});
