import path from 'node:path';
import { captures, kotlinFiles } from '../kotlin';
import { APP, type Check, elementsOf, type Project } from '../project';

const FROM_APPCOMPAT = /^\w+\/abc_|^style\/\w+_AppCompat/;

/** "type/name", with a style's dots as R spells them. */
const key = (reference: string) => reference.replaceAll('.', '_');

function definedBy(project: Project, file: string) {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type === 'values') {
    return elementsOf(project.text(file))[0].children.map(
      (value) => `${value.getAttribute('type') ?? value.tagName}/${value.getAttribute('name')}`,
    );
  }
  const [name] = path.basename(file).split('.');
  return [`${type}/${name}`, ...captures(project.text(file), /"@\+(id\/\w+)"/g)];
}

const namedInXml = (xml: string) =>
  elementsOf(xml)
    .flatMap((element) => [element.textContent, ...element.attributes.map(({ value }) => value)])
    .flatMap((value) => captures(value ?? '', /(?:^|,)\s*@(\w+\/[\w.]+)/g));

const namedInKotlin = (code: string) => [
  ...captures(code, /(?<![\w.])R\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
  ...captures(code, /["/]([\w-]+\.ttf)"/g).map((font) => `assets/fonts/${font}`),
];

const namedInTypeScript = (code: string) =>
  captures(code, /'(ic_\w+)'/g).map((icon) => `drawable/${icon}`);

export const checkResources: Check = (project) => {
  const resources = project.find(`${APP}/main/res/*/*`).flatMap((file) => definedBy(project, file));
  const defined = new Set([...resources, ...project.find('assets/fonts/*')].map(key));
  const missing = (file: string, names: string[]) =>
    names
      .filter((name) => !defined.has(key(name)) && !FROM_APPCOMPAT.test(key(name)))
      .map((name) => `${file} names ${name}, which does not exist`);

  return [
    ...project
      .find(`${APP}/**/*.xml`)
      .flatMap((file) => missing(file, namedInXml(project.text(file)))),
    ...kotlinFiles(project).flatMap(({ file, code }) => missing(file, namedInKotlin(code))),
    ...project
      .find('src/**/*.{ts,tsx}')
      .flatMap((file) => missing(file, namedInTypeScript(project.text(file)))),
  ];
};
