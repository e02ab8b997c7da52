import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import glob from 'fast-glob';
import { type Element, parseXmlDocument } from 'slimdom';

/** Returns a line for each problem that it finds. */
export type Check = (project: Project) => string[] | Promise<string[]>;

export const APP = 'android/app/src';
export const SCRATCH = '.cache/android';

export const elementsOf = (xml: string): Element[] =>
  parseXmlDocument(xml).getElementsByTagName('*');

/** A checkout. Every path given to it or returned by it is relative to its root. */
export class Project {
  readonly root: string;

  constructor(root: string) {
    this.root = root;
  }

  find(...patterns: string[]) {
    return glob.sync(patterns, { cwd: this.root }).sort();
  }

  bytes(file: string) {
    return readFileSync(path.join(this.root, file));
  }

  text(file: string) {
    return this.bytes(file).toString();
  }

  json(file: string) {
    return JSON.parse(this.text(file));
  }

  /** The folder of each npm package that the app depends on, directly or not. */
  libraries() {
    return Object.entries<{ dev?: boolean }>(this.json('package-lock.json').packages)
      .filter(([folder, { dev }]) => folder && !dev)
      .map(([folder]) => folder);
  }

  /** An empty folder for a check's output. */
  scratch(name: string) {
    const folder = `${SCRATCH}/${name}`;
    rmSync(path.join(this.root, folder), { recursive: true, force: true });
    mkdirSync(path.join(this.root, folder), { recursive: true });
    return folder;
  }

  /** Returns what the program printed, and throws with its errors if it fails. */
  run(program: string, ...args: string[]) {
    return execFileSync(program, args, {
      cwd: this.root,
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: Infinity,
    });
  }
}
