import { type Handler, Parser } from 'htmlparser2';

import type { Work } from '../work';
import { eachTextPiece } from './text';

interface Listener {
  open?(tag: string, attributes: Partial<Record<string, string>>): void;
  /** Is given the text of the shared string, or of the cell, so far. */
  close?(tag: string, text: string): void;
}

const AS_XML = { xmlMode: true };
const BUILT_IN_DATE_FORMAT = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;
const BUILT_IN_DATE_AND_TIME = '22';

/** How a style shows a number. Null if not as a date or a time. */
export type DateStyle = { showsHours: boolean } | null;

const withoutPrefix = (tag: string) => tag.slice(tag.indexOf(':') + 1);

function handlerFor(on: Listener): Partial<Handler> {
  let text = '';
  let inValue = false;
  let inPronunciation = false;
  return {
    onopentag(name, attributes) {
      const tag = withoutPrefix(name);
      if (tag === 'si') {
        text = '';
        inPronunciation = false;
      }
      inPronunciation ||= tag === 'rPh';
      inValue = (tag === 'v' || tag === 't') && !inPronunciation;
      on.open?.(tag, attributes);
    },
    ontext(more) {
      if (inValue) text += more;
    },
    onclosetag(name) {
      inValue = false;
      on.close?.(withoutPrefix(name), text);
    },
  };
}

function parsePart(part: Uint8Array, on: Listener): Work<void> {
  const parser = new Parser(handlerFor(on), AS_XML);
  return eachTextPiece(part, (text) => parser.write(text));
}

/** Excel writes a carriage return as _x000D_. */
const unescaped = (text: string) =>
  text.replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

export function* readStrings(part: Uint8Array): Work<string[]> {
  const strings: string[] = [];
  yield* parsePart(part, { close: (tag, text) => tag === 'si' && strings.push(unescaped(text)) });
  return strings;
}

function dateStyleOf(id: string, ownFormat?: string): DateStyle {
  const letters = ownFormat?.replace(/".*?"|\[.*?\]|\\./g, '');
  if (letters !== undefined)
    return /[dyh]/i.test(letters) ? { showsHours: /h/i.test(letters) } : null;
  return BUILT_IN_DATE_FORMAT.test(id) ? { showsHours: id === BUILT_IN_DATE_AND_TIME } : null;
}

export function* readDateStyles(part: Uint8Array): Work<DateStyle[]> {
  const ownFormats = new Map<string, string>();
  const styles: DateStyle[] = [];
  let inCellStyles = false;
  yield* parsePart(part, {
    open(tag, { numFmtId = '', formatCode = '' }) {
      inCellStyles ||= tag === 'cellXfs';
      if (tag === 'numFmt') {
        ownFormats.set(numFmtId, formatCode);
      } else if (tag === 'xf' && inCellStyles) {
        styles.push(dateStyleOf(numFmtId, ownFormats.get(numFmtId)));
      }
    },
  });
  return styles;
}

/** The value in a cell that also has a formula, or that holds its own text. */
export function valueIn(cellXml: string): string {
  let value = '';
  new Parser(handlerFor({ close: (_, text) => (value = text) }), AS_XML).end(cellXml);
  return unescaped(value);
}
