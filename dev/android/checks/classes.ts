import { captures, kotlinFiles } from '../kotlin';
import { APP, type Check, elementsOf, type Project } from '../project';

const NAMESPACE = 'app.dawnlatch';

// The libraries whose sources are in node_modules. Android's own classes cannot be checked.
const LIBRARY = /^(com\.facebook\.react|expo\.modules)\./;
const LIBRARY_SOURCES =
  'node_modules/{react-native/ReactAndroid,expo/android,expo-modules-core/android}/src/main/java';

// Written by Gradle. The codegen check covers the spec classes.
const GENERATED =
  /\.(react\.(PackageList|ReactNativeApplicationEntryPoint)|dawnlatch\.(R|BuildConfig|specs\.\w+))$/;

const TOP_LEVEL = /^(?:\w+ )*(?:class|interface|object|typealias|fun|val) (?:[\w<> ]+\.)?(\w+)/gm;

/** Drops what follows the class: a nested class or a member. */
const outermost = (name: string) => name.replace(/(\.[A-Z]\w*)\..*/, '$1');

const namedInXml = (xml: string) =>
  elementsOf(xml)
    .flatMap((element) => [element.tagName, ...element.attributes.map(({ value }) => value)])
    .filter((value) => /^[a-z.]*\.[A-Z][a-z]\w*$/.test(value))
    .map((name) => (name.startsWith('.') ? NAMESPACE + name : name));

const isInLibrary = (project: Project, name: string) =>
  project.find(`${LIBRARY_SOURCES}/${name.replaceAll('.', '/')}.{kt,java}`).length > 0;

export const checkClasses: Check = (project) => {
  const sources = kotlinFiles(project);
  const declared = sources.flatMap(({ code, packageName }) =>
    captures(code, TOP_LEVEL).map((name) => `${packageName}.${name}`),
  );
  const isMissing = (name: string) =>
    name.startsWith(`${NAMESPACE}.`)
      ? !declared.includes(name)
      : LIBRARY.test(name) && !isInLibrary(project, name);
  const missing = (file: string, names: string[]) =>
    names
      .map(outermost)
      .filter((name) => !GENERATED.test(name) && isMissing(name))
      .map((name) => `${file} names ${name}, which does not exist`);

  return [
    ...project
      .find(`${APP}/**/*.xml`)
      .flatMap((file) => missing(file, namedInXml(project.text(file)))),
    ...sources.flatMap(({ file, code, imports }) =>
      missing(file, [...imports, ...captures(code, /"([a-z.]+\.[A-Z][a-z]\w*)"/g)]),
    ),
  ];
};
