import path from 'node:path';
import { kotlinFiles } from '../kotlin';
import type { Check, Project } from '../project';

// What a module may override beyond its spec.
const LIFECYCLE = ['getName()', 'initialize()', 'invalidate()'];

const parameters = (list: string) => list.split(',').filter((parameter) => parameter.trim());

/** "@Nullable String name" is "String?", and "double at" is "Double". */
function kotlinType(javaParameter: string) {
  const [type] = javaParameter.trim().split(' ').slice(-2);
  return type[0].toUpperCase() + type.slice(1) + (javaParameter.includes('@Nullable') ? '?' : '');
}

const abstractMethods = (java: string) =>
  [...java.matchAll(/abstract [^(\n]+ (\w+)\(([^)]*)\);/g)].map(
    ([, name, list]) => `${name}(${parameters(list).map(kotlinType)})`,
  );

// Four spaces deep: the class's own members, not those of an object inside it.
const overrides = (kotlin: string) =>
  [...kotlin.matchAll(/^ {4}override fun (\w+)\(([^)]*)\)/gm)].map(
    ([, name, list]) => `${name}(${parameters(list).map((each) => each.split(':')[1].trim())})`,
  );

/** Runs codegen as Gradle does, and returns the Java files that it wrote. */
function generateSpecs(project: Project) {
  const { name, jsSrcsDir, android } = project.json('package.json').codegenConfig;
  const folder = project.scratch('codegen');
  const schema = `${folder}/schema.json`;
  project.run(
    'node',
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    '--platform=android',
    schema,
    jsSrcsDir,
  );
  project.run(
    'node',
    'node_modules/react-native/scripts/generate-specs-cli.js',
    '--platform=android',
    `--schemaPath=${schema}`,
    `--outputDir=${folder}`,
    `--libraryName=${name}`,
    `--javaPackageName=${android.javaPackageName}`,
  );
  return project.find(`${folder}/java/**/*.java`).map((file) => ({
    className: path.basename(file, '.java'),
    packageName: android.javaPackageName,
    methods: abstractMethods(project.text(file)),
  }));
}

export const checkCodegen: Check = (project) => {
  const specs = generateSpecs(project);
  if (specs.length === 0) return ['Codegen found no spec. See codegenConfig in package.json.'];

  return specs.flatMap(({ className, packageName, methods }) => {
    const subclass = new RegExp(`\\b${className}\\([\\s\\S]*?^}`, 'm');
    const module = kotlinFiles(project).find(
      ({ code, imports }) => imports.includes(`${packageName}.${className}`) && subclass.test(code),
    );
    if (!module) return [`No Kotlin class extends ${packageName}.${className}`];

    const written = overrides(subclass.exec(module.code)?.[0] ?? '');
    return [
      ...methods
        .filter((method) => !written.includes(method))
        .map((method) => `${module.file} does not override ${method}`),
      ...written
        .filter((method) => !methods.includes(method) && !LIFECYCLE.includes(method))
        .map((method) => `${module.file} overrides ${method}, which ${className} lacks`),
    ];
  });
};
