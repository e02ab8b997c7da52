import { APP, type Check, elementsOf } from '../project';

// Well-formed XML, but Android's resource compiler refuses it.
const hasBareApostrophe = (text: string) => text.replace(/\\.|"[^"]*"/g, '').includes("'");

export const checkXml: Check = (project) =>
  project.find(`${APP}/**/*.xml`).flatMap((file) => {
    try {
      return elementsOf(project.text(file))
        .filter(({ tagName }) => tagName === 'string' || tagName === 'item')
        .filter(({ textContent }) => hasBareApostrophe(textContent ?? ''))
        .map(({ textContent }) => `${file}: escape the apostrophe in "${textContent}"`);
    } catch (error) {
      return [`${file} is malformed. ${error}`];
    }
  });
