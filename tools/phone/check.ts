import { mkdirSync } from 'node:fs';
import { androidChecks } from './android';
import { bundleChecks } from './bundles';
import { iosChecks } from './ios';
import { moduleChecks } from './module';
import { OUTPUT, type Checks } from './workshop';

/** All that can be proved of the phone apps with no SDK. Name some groups to run only those. */
const GROUPS: Record<string, Checks> = {
  module: moduleChecks,
  android: androidChecks,
  ios: iosChecks,
  bundles: bundleChecks,
};

async function check(groups: string[]) {
  mkdirSync(OUTPUT, { recursive: true });
  for (const group of groups) {
    if (!GROUPS[group]) {
      throw new Error(`The groups are: ${Object.keys(GROUPS).join(', ')}.`);
    }
    for (const [name, prove] of Object.entries(GROUPS[group])) {
      try {
        const figure = await prove();
        console.log(`ok    ${name}${figure ? `: ${figure}` : ''}`);
      } catch (error) {
        console.error(`FAIL  ${name}\n${(error as Error).message}`);
        process.exitCode = 1;
      }
    }
  }
}

const asked = process.argv.slice(2);
check(asked.length > 0 ? asked : Object.keys(GROUPS));
