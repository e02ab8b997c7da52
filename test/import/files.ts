import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import { openFile } from '@/domain/import/openFile';
import type { Answers } from '@/domain/import/questions';
import { readTrades } from '@/domain/import/readTrades';
import { atOnce } from '@/domain/import/work';

import { regionOf } from '../phone/region';

const NEW_YORK = 'America/New_York';
export const local = {
  now: Date.parse('2027-01-12T13:00:00Z'),
  region: regionOf('en-US', NEW_YORK),
};

export const CSV_FILES = [
  'topstepx',
  'tradovate',
  'ninjatrader-us',
  'ftmo',
  'bybit',
  'tradezella',
  'dawnlatch-1.0',
].map((name) => `${name}.csv`);

type Contents = Uint8Array | string;

export const fixture = (name: string) =>
  new Uint8Array(readFileSync(join(__dirname, '../fixtures/import', name)));
export const fixtureText = (name: string) => Buffer.from(fixture(name)).toString();
export const fixtureRows = (name: string) =>
  Papa.parse<string[]>(fixtureText(name), { skipEmptyLines: true }).data;

/** A fixture with a column hidden. */
export function without(name: string, heading: string) {
  const rows = fixtureRows(name);
  const hidden = rows[0]?.indexOf(heading);
  return Papa.unparse(rows.map((row) => row.filter((_, at) => at !== hidden)));
}

export const open = (contents: Contents) =>
  atOnce(openFile(typeof contents === 'string' ? strToU8(contents) : contents));

export function questionOf(contents: Contents, answers: Answers = {}) {
  const reading = atOnce(readTrades(open(contents), answers, local));
  return 'question' in reading ? reading.question : null;
}

/** Takes the likely answer to each question that `given` leaves open. */
export function read(contents: Contents, given: Answers = {}) {
  const file = open(contents);
  const asked: string[] = [];
  for (let answers = given; ;) {
    const reading = atOnce(readTrades(file, answers, local));
    if (!('question' in reading)) {
      const answered = reading.answered.map(({ about }) => about);
      return { ...reading, answered, asked, format: file.format.id, columns: answers.columns };
    }
    const { about, likely } = reading.question;
    if (asked.includes(about)) throw new Error(`The likely ${about} would not do.`);
    asked.push(about);
    answers = { ...answers, [about]: likely };
  }
}

export const zipOf = (parts: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(parts).map(([path, text]) => [path, strToU8(text)])));

/** A cell that starts with "<c" is taken as XML. */
export function sheetOf(rows: string[][]) {
  const cell = (text: string) =>
    text.startsWith('<c')
      ? text
      : `<c t="inlineStr"><is><t>${text.replaceAll('&', '&amp;')}</t></is></c>`;
  return `<worksheet><sheetData>${rows.map((row) => `<row>${row.map(cell).join('')}</row>`).join('')}</sheetData></worksheet>`;
}

export const workbookOf = (rows: string[][], others: Record<string, string> = {}) =>
  zipOf({ 'xl/worksheets/sheet1.xml': sheetOf(rows), ...others });
