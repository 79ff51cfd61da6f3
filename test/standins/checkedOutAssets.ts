import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { BundledAssets } from '../../src/shared/application/ports/BundledAssets';

export const checkedOutAssets: BundledAssets = {
  read: async name =>
    new Uint8Array(readFileSync(join(__dirname, '../../assets', name))),
};
