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
  // It loads the app's services and the compiled Kotlin core, which no other check should need.
  journeys: async (project) => (await import('./checks/journeys')).checkJourneys(project),
};

async function problemsOf(check: Check) {
  try {
    return await check(new Project(process.cwd()));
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

async function runChecks(chosen: [string, Check][]) {
  // Node exits quietly if a check waits for something that never comes. That must not pass.
  process.exitCode = 1;
  let failures = 0;
  for (const [name, check] of chosen) {
    const problems = new Set(await problemsOf(check));
    console.log(`${problems.size > 0 ? 'FAIL' : 'ok  '} ${name}`);
    for (const problem of problems) console.log(problem.replace(/^/gm, '     '));
    failures += problems.size;
  }
  if (failures === 0) process.exitCode = 0;
}

// Always in the table's order, so that the journeys come after the bundle that they run.
void runChecks(
  Object.entries(checks).filter(([name]) => asked.length === 0 || asked.includes(name)),
);
