import listed from '@/features/settings/licences.json';

import { collectLicences } from '../../dev/licences/collect';
import { dependencies } from '../../package.json';

const names = listed.libraries.map(({ name }) => name);

test('the list is current; if this fails, run `npm run licences`', () => {
  expect(listed).toEqual(collectLicences());
});

test('it has every dependency and what they bring with them, and no build tool', () => {
  expect(names).toEqual(expect.arrayContaining([...Object.keys(dependencies), 'scheduler']));
  expect(names).not.toContain('metro');
  expect(names).not.toContain('@babel/core');
});

test('libraries under one licence share its text, and keep their own copyright lines', () => {
  const [react, zod] = listed.libraries.filter(({ name }) => name === 'react' || name === 'zod');

  expect(react?.text).toBe(zod?.text);
  expect(listed.texts[Number(react?.text)]).toMatch(/^Permission is hereby granted/);
  expect(react?.credit).toMatch(/Meta Platforms/);
  expect(zod?.credit).toMatch(/Colin McDonnell/);
});
