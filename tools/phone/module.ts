import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import {
  filesUnder,
  MODULE,
  OUTPUT,
  reactNative,
  textOf,
  type Checks,
} from './workshop';

const GENERATED = `${OUTPUT}/codegen`;

/** Runs React Native's codegen on the module, and reads one of the files that it wrote. */
async function generated(platform: string, name: RegExp): Promise<string> {
  rmSync(GENERATED, { recursive: true, force: true });
  await reactNative(
    'codegen',
    `--path=${MODULE}`,
    '--source=library',
    `--platform=${platform}`,
    `--outputPath=${GENERATED}`,
  );
  return textOf(filesUnder(GENERATED, name)[0]);
}

const selectorsIn = (source: string) =>
  [...source.matchAll(/^- \(void\)[^;{]+/gm)].map(([signature]) =>
    signature.replace(/\s+/g, ' ').trim(),
  );

/** `double page` as Kotlin declares it: `page: Double`. */
function inKotlin(parameter: string): string {
  const [type, name] = parameter.split(' ');
  return `${name}: ${type[0].toUpperCase()}${type.slice(1)}`;
}

export const moduleChecks: Checks = {
  async 'autolinking finds the module and every native library, for both systems'() {
    const { dependencies } = JSON.parse(await reactNative('config'));
    const { android, ios } = dependencies['plan-pages'].platforms;
    assert.equal(android.packageInstance, 'new PlanPagesPackage()');
    assert.equal(
      android.packageImportPath,
      'import app.tallyrod.planpages.PlanPagesPackage;',
    );
    assert.equal(android.libraryName, 'PlanPagesSpec');
    assert.match(ios.podspecPath, /PlanPages\.podspec$/);
    for (const name of Object.keys(dependencies)) {
      const { platforms } = dependencies[name];
      assert(platforms.android && platforms.ios, `${name} is not linked.`);
    }
    return `${Object.keys(dependencies).length} packages`;
  },

  async "the Kotlin methods are those of codegen's class"() {
    const spec = await generated('android', /NativePlanPagesSpec\.java$/);
    const wanted = [...spec.matchAll(/abstract void (\w+)\((.*)\);/g)].map(
      ([, name, parameters]) => [name, ...parameters.split(', ').map(inKotlin)],
    );
    const kotlin = textOf(filesUnder(MODULE, /PlanPagesModule\.kt$/)[0]);
    const written = [...kotlin.matchAll(/override fun (\w+)\(([^)]+)\)/g)].map(
      ([, name, parameters]) => [name, ...parameters.match(/\w+: [\w?]+/g)!],
    );
    assert.notEqual(wanted.length, 0);
    assert.deepEqual(written, wanted);
    return `${wanted.length} methods`;
  },

  async "the Objective-C methods are those of codegen's protocol"() {
    const spec = await generated('ios', /\/PlanPagesSpec\.h$/);
    const { className } = JSON.parse(textOf(`${MODULE}/package.json`))
      .codegenConfig.ios.modules.PlanPages;
    const source = textOf(`${MODULE}/ios/${className}.mm`);
    assert(source.includes(`@implementation ${className} `));

    const wanted = selectorsIn(/@protocol[^@]+/.exec(spec)![0]);
    const written = selectorsIn(source);
    assert.notEqual(wanted.length, 0);
    assert.deepEqual(
      wanted.filter(selector => !written.includes(selector)),
      [],
    );
    for (const [name] of source.matchAll(/\w+SpecJSI|(?<=cut\.)\w+\(\)/g)) {
      assert(spec.includes(` ${name}`), `Codegen wrote no ${name}.`);
    }
    return `${wanted.length} methods`;
  },
};
