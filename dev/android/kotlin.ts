import { APP, type Project } from './project';

// Strings are matched too, so that the // of an address is not taken for a comment.
const STRING_OR_COMMENT = /("(?:\\.|[^"\\\n])*")|\/\/.*|\/\*[\s\S]*?\*\//g;

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]);

/** The app's Kotlin files, without their comments. */
export const kotlinFiles = (project: Project) =>
  project.find(`${APP}/main/**/*.kt`).map((file) => {
    const code = project.text(file).replace(STRING_OR_COMMENT, '$1');
    return {
      file,
      code,
      packageName: captures(code, /^package ([\w.]+)/gm)[0],
      imports: captures(code, /^import ([\w.]+)/gm),
    };
  });
