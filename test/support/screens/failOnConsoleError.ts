import { format } from 'node:util';

const errors: string[] = [];

// Collected rather than thrown, since React and the app's own handlers would catch a throw.
console.error = (...parts) => void errors.push(format(...parts));

afterEach(() => {
  const logged = new Set(errors.splice(0));
  if (logged.size > 0) throw new Error(`console.error was called:\n\n${[...logged].join('\n\n')}`);
});
