import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

/** Named checks, which throw when they fail. One may give a figure to print. */
export type Checks = Record<string, () => Promise<string | void> | void>;

export const OUTPUT = resolve('.cache/phone');
export const MODULE = 'modules/plan-pages';

export const textOf = (path: string): string => readFileSync(path, 'utf8');

export const filesUnder = (folder: string, name: RegExp): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map(path => join(folder, path))
    .filter(path => name.test(path));

/** Gives what the program printed. */
export async function run(program: string, ...words: string[]) {
  try {
    const options = { maxBuffer: 2 ** 28 };
    return (await promisify(execFile)(program, words, options)).stdout;
  } catch (error) {
    const { message, stdout = '' } = error as Error & { stdout?: string };
    throw new Error(`${message}\n${stdout}`);
  }
}

export const reactNative = (...words: string[]) =>
  run('npx', '--no', 'react-native', ...words);
