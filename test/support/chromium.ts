import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell is the same engine without the browser's own windows, which cost seconds a test.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

/** The Chromium named by `CHROMIUM`, or else the first on the PATH. */
export function chromiumPath(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found =
    process.env.CHROMIUM ??
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
      existsSync,
    );
  if (!found) {
    throw new Error(
      'Chromium is not on the PATH. Install it, or set CHROMIUM to where it is.',
    );
  }
  return found;
}
