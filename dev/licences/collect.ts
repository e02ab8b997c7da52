import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { manifestIn, ROOT, shippedPackages } from './packages';

export const OUTPUT = path.join(ROOT, 'src/features/settings/licences.json');

const COPYRIGHT_LINE = /^(Copyright (?!Holder|and Related)|©)/;
const MIT_HEADING = /^\W*(The )?MIT Licen[cs]e( \(MIT\))?\W*$/i;
const UNDERLINE = /^[-=]{3,}$/;

/** Takes out what differs between copies of one licence, so that its terms are stored once. */
function readLicence(file: string) {
  const lines = readFileSync(path.resolve(ROOT, file), 'utf8')
    .split('\n')
    .map((line) => line.trim().replace(UNDERLINE, '').replace(MIT_HEADING, ''));
  const terms = lines
    .filter((line) => !COPYRIGHT_LINE.test(line))
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
  return { credit: lines.filter((line) => COPYRIGHT_LINE.test(line)).join('\n'), terms };
}

/** For a package that names its licence and carries no copy. */
const STANDARD_TEXTS = {
  MIT: 'node_modules/react/LICENSE',
  ISC: 'node_modules/d3-scale/LICENSE',
  'Apache-2.0': 'dev/licences/Apache-2.0.txt',
};

function describePackage(folder: string) {
  const { name, author, license, licenses } = manifestIn(folder);
  const licence = license ?? licenses?.[0].type;
  const file = readdirSync(folder).find((entry) => /^licen[cs]e/i.test(entry));
  if (licence && file) return { name, licence, ...readLicence(path.join(folder, file)) };
  if (/^(@react-native\/|metro-)/.test(name) && licence === 'MIT') {
    return { name, licence, ...readLicence('node_modules/react-native/LICENSE') };
  }
  if (!author || !STANDARD_TEXTS[licence]) throw new Error(`No licence text is known for ${name}.`);
  const credit = `By ${author.name ?? author.replace(/ [<(].*/, '')}`;
  return { name, licence, ...readLicence(STANDARD_TEXTS[licence]), credit };
}

export function collectLicences() {
  const artwork = [
    { name: 'Inter', licence: 'OFL-1.1', ...readLicence('assets/fonts/Inter-LICENSE.txt') },
    { name: 'Outfit', licence: 'OFL-1.1', ...readLicence('assets/fonts/Outfit-LICENSE.txt') },
    {
      name: 'Material Design Icons',
      licence: 'Apache-2.0',
      ...readLicence(STANDARD_TEXTS['Apache-2.0']),
      credit: 'By Pictogrammers',
    },
  ];
  // Two versions of a package are listed as one.
  const byName = new Map(
    shippedPackages()
      .map(describePackage)
      .reverse()
      .map((work) => [work.name, work]),
  );
  const libraries = [...byName.values()].sort((a, b) => (a.name < b.name ? -1 : 1));

  const texts = [...new Set([...artwork, ...libraries].map(({ terms }) => terms))];
  const indexed = ({ terms, ...work }: (typeof artwork)[number]) => ({
    ...work,
    text: texts.indexOf(terms),
  });
  return { artwork: artwork.map(indexed), libraries: libraries.map(indexed), texts };
}
