import fc from 'fast-check';

import { caselessKey, foldForSearch, matchingParts, searchWords } from '@/domain/searchText';

const finds = (query: string, text: string) => foldForSearch(text).includes(foldForSearch(query));
const marked = (text: string, query: string) =>
  matchingParts(text, query).map(({ start, end }) => text.slice(start, end));

it.each([
  ['altın', 'ALTIN'],
  ['istanbul', 'İSTANBUL'],
  ['grosse', 'Große'],
  ['große', 'GROẞE'],
  ['zloto', 'złoto'],
  ['dau', 'Đầu'],
  ['orsted', 'Ørsted'],
  ['ΚΟΣ', 'ΚΟΣΤΟΣ'],
  ['κοστος', 'Κόστος'],
  ['еще', 'Ещё'],
  ['ذهب', 'ذَهَـب'],
  ['اسهم', 'أسهم'],
  ['זהב', 'זָהָב'],
  ['us30', 'US٣٠'],
  ['breakout', 'break\u00adout'],
  ['eurusd', 'EUR/USD'],
  ['eurusd', 'EUR_USD'],
  ['eur/usd', 'EURUSD.m'],
  ['eur/', 'EUR/USD'],
  ['btcusd', 'BTC–USD'],
  ['s&p', 'S&P500'],
  ['didnt', 'I didn’t wait'],
])('%s finds %s', (query, text) => {
  expect(finds(query, text)).toBe(true);
});

it.each([
  ['15', 'risked 1.5'],
  ['stop', 'last open'],
  ['कल', 'कुल'],
  ['%', 'half'],
  ['B/E', 'before'],
  ['P&L', 'my plan'],
])('%s does not find %s', (query, text) => {
  expect(finds(query, text)).toBe(false);
});

it('every letter of every alphabet folds as its capital does', () => {
  const letters = Array.from({ length: 0x1f000 }, (_, point) => String.fromCodePoint(point));
  const apart = letters
    .filter((letter) => letter !== letter.toUpperCase())
    .filter((letter) => foldForSearch(letter) !== foldForSearch(letter.toUpperCase()));
  expect(apart).toEqual([]);
});

it('a query is its folded words, each once', () => {
  expect(searchWords('  EUR/USD\nCafé cafe ')).toEqual(['eurusd', 'cafe']);
  expect(searchWords(' \u200b ')).toEqual([]);
});

describe('matching stretches', () => {
  it.each([
    ['Sold EUR/USD, then eurusd.', 'eurusd', ['EUR/USD', 'eurusd']],
    ['Große  Kerze, große Angst', 'angst GROSSE', ['Große', 'große', 'Angst']],
    ['📉 cafe\u0301 ﬁrst', 'café fi', ['cafe\u0301', 'ﬁ']],
    ['A breakout', 'break akout', ['breakout']],
    ['ΚΟΣΤΟΣ', 'κος', ['ΚΟΣ']],
    ['손절 늦음', '손절', ['손절']],
    ['Chased it', 'waited', []],
    ['Chased it', ' ', []],
  ])('of %j for %j are %j', (text, query, stretches) => {
    expect(marked(text, query)).toEqual(stretches);
  });

  it('are there exactly when search finds the word', () => {
    const unit = fc.constantFrom(...'aAsßİıΣςłé\u0301\u200b1٣./-’📉한');
    const words = fc.array(fc.string({ unit })).map((parts) => parts.join(' '));
    fc.assert(
      fc.property(words, fc.string({ unit, maxLength: 2 }), (text, query) => {
        fc.pre(searchWords(query).length === 1);
        expect(marked(text, query).length > 0).toBe(finds(query, text));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

it.each([
  ['Breakout', ' BREAK\u200bOUT ', true],
  ['Große', 'GROSSE', true],
  ['işlem açılış', 'İŞLEM AÇILIŞ', true],
  ['café', 'CAFE\u0301', true],
  ["Don't chase", 'don’t  chase', true],
  ['Không bán', 'Không bận', false],
  ['A-', 'A', false],
])('%j and %j are the same words: %s', (a, b, same) => {
  expect(caselessKey(a) === caselessKey(b)).toBe(same);
});
