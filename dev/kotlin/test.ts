import path from 'node:path';

import { filesIn } from './compiler';
import { runOnJvm } from './jvm';

const suites = filesIn('test/blocker', 'Test.kt').map((file) => path.basename(file, '.kt'));

runOnJvm('RunnerKt', filesIn('test/blocker'), suites);
