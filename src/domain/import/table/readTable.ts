import { Refusal } from '../../refusal';
import { refuseIfTooLarge } from '../limits';
import type { Work } from '../work';
import { readCsv } from './csv';
import { readHtml } from './html';
import type { FileTable } from './table';
import { hasByteOrderMark, openingText } from './text';
import { readXlsx } from './xlsx';

const ZIP_MARK = [0x50, 0x4b, 0x03, 0x04];
const OLD_OFFICE_MARK = [0xd0, 0xcf, 0x11, 0xe0];

export const notATable = (): Refusal =>
  new Refusal(
    'This file holds no table of trades under a row of headings. Choose a CSV, XLSX or HTML report.',
  );

/** Goes by the content, since a file's name may say anything. */
export function* readTable(bytes: Uint8Array): Work<FileTable> {
  refuseIfTooLarge(bytes.length);
  const startsWith = (mark: number[]) => mark.every((byte, index) => bytes[index] === byte);
  if (startsWith(ZIP_MARK)) {
    return { kind: 'xlsx', statesEncoding: true, sheets: yield* readXlsx(bytes) };
  }
  if (startsWith(OLD_OFFICE_MARK)) {
    throw new Refusal(
      'This workbook is an old XLS file, or has a password. Save it as CSV, or as XLSX with no password.',
    );
  }
  const opening = openingText(bytes).trimStart();
  if (opening === '') throw new Refusal('This file is empty. Export it again.');
  if (opening.startsWith('%PDF')) {
    throw new Refusal('A PDF cannot be imported. Export the report as CSV, XLSX or HTML.');
  }
  if (opening.slice(0, 100).includes('\0')) {
    throw new Refusal('This file is not text that can be read. Save it as CSV UTF-8, or as XLSX.');
  }
  const isHtml = opening.startsWith('<') && /<(!doctype|html|table)\b/i.test(opening);
  const rows = yield* isHtml ? readHtml(bytes) : readCsv(bytes);
  return { kind: isHtml ? 'html' : 'csv', statesEncoding: hasByteOrderMark(bytes), sheets: [rows] };
}
