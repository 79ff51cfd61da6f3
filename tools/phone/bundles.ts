import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { relative } from 'node:path';
import { OUTPUT, reactNative, run, textOf, type Checks } from './workshop';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const OUR_STRANGERS =
  /^(bench|desktop|dev|test|tools)\/|^src\/.*\/(browser|pdfium|tests)\//;
const DESKTOP_LIBRARIES =
  /^node_modules\/(@embedpdf|@sqlite\.org|@zip\.js|comlink|linkedom|pdfkit|react-dom|react-native-web)\//;
const PDF_LIBRARY = 'node_modules/@cantoo/pdf-lib';

const megabytes = (path: string) =>
  `${(statSync(path).size / 1e6).toFixed(1)} MB`;

/** With the options that a release build uses. */
async function bundle(platform: 'ios' | 'android'): Promise<string> {
  const [script, map, bytecode] = ['js', 'map', 'hbc'].map(
    ending => `${OUTPUT}/${platform}.${ending}`,
  );
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--max-workers=${availableParallelism()}`,
    `--bundle-output=${script}`,
    `--sourcemap-output=${map}`,
  );
  const sources = (JSON.parse(textOf(map)).sources as string[]).map(source =>
    relative('.', source),
  );
  assert(sources.includes('phone/ports.ts'), 'The adapters are missing.');
  assert.deepEqual(
    sources.filter(
      source => OUR_STRANGERS.test(source) || DESKTOP_LIBRARIES.test(source),
    ),
    [],
  );
  assert(
    !['es', 'cjs'].every(build =>
      sources.includes(`${PDF_LIBRARY}/${build}/index.js`),
    ),
    'pdf-lib is in twice, and objects of one copy mean nothing to the other.',
  );
  assert(
    /["']bg-primary["']:/.test(textOf(script)),
    "NativeWind's styles are missing.",
  );
  await run(HERMESC, '-emit-binary', '-O', '-w', '-out', bytecode, script);
  return `${sources.length} modules, ${megabytes(bytecode)} of bytecode`;
}

export const bundleChecks: Checks = {
  'the iOS bundle holds only phone code, and compiles': () => bundle('ios'),
  'the Android bundle holds only phone code, and compiles': () =>
    bundle('android'),
};
