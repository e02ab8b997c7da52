import { checkAutolinking } from './checks/autolinking';
import { checkBundle } from './checks/bundle';
import { checkClasses } from './checks/classes';
import { checkCodegen } from './checks/codegen';
import { checkKotlinNames } from './checks/kotlinNames';
import { checkPermissions } from './checks/permissions';
import { checkResources } from './checks/resources';
import { checkXml } from './checks/xml';
import { type Check, Project } from './project';

const checks: Record<string, Check> = {
  xml: checkXml,
  resources: checkResources,
  classes: checkClasses,
  permissions: checkPermissions,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  kotlin: checkKotlinNames,
  bundle: checkBundle,
};

function problemsOf(check: Check) {
  try {
    return check(new Project(process.cwd()));
  } catch (error) {
    return [String(error)];
  }
}

const all = Object.keys(checks);
const asked = process.argv.slice(2);
const unknown = asked.find((name) => !all.includes(name));
if (unknown !== undefined) {
  console.error(`There is no check named "${unknown}". Choose from: ${all.join(', ')}.`);
  process.exit(2);
}

for (const name of asked.length > 0 ? asked : all) {
  const problems = new Set(problemsOf(checks[name]));
  console.log(`${problems.size > 0 ? 'FAIL' : 'ok  '} ${name}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.size > 0) process.exitCode = 1;
}
