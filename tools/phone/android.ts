import assert from 'node:assert/strict';
import { basename, dirname, parse } from 'node:path';
import { filesUnder, MODULE, run, textOf, type Checks } from './workshop';
import { elementsOf, xmlOf } from './xml';

const SOURCES = 'android/app/src';
const manifest = (build: string) => `${SOURCES}/${build}/AndroidManifest.xml`;

const permissionsIn = (build: string, isRemoved: boolean) =>
  elementsOf(manifest(build), 'uses-permission')
    .filter(each => each.hasAttribute('tools:node') === isRemoved)
    .map(each => each.getAttribute('android:name'));

/** Each as `kind/name`. */
function resourcesIn(path: string): string[] {
  const [kind] = basename(dirname(path)).split('-');
  return kind === 'values'
    ? elementsOf(path, '*').map(
        value => `${value.tagName}/${value.getAttribute('name')}`,
      )
    : [`${kind}/${parse(path).name}`];
}

export const androidChecks: Checks = {
  'every XML file parses, and every resource that is named exists'() {
    const resources = [
      ...filesUnder(`${SOURCES}/main/res`, /\.\w+$/).flatMap(resourcesIn),
      // As build.gradle renames them.
      ...filesUnder('assets/fonts', /\.ttf$/).map(
        font => `font/${parse(font).name.toLowerCase().replace('-', '_')}`,
      ),
    ];
    filesUnder(SOURCES, /\.xml$/).forEach(xmlOf);
    for (const path of filesUnder(SOURCES, /\.(xml|kt)$/)) {
      // Those that start with abc_ are AppCompat's.
      const named = /(?:[">]@|\bR\.)(\w+)[/.](?!abc_)(\w+)/g;
      for (const [, kind, name] of textOf(path).matchAll(named)) {
        assert(resources.includes(`${kind}/${name}`), `No ${kind}/${name}.`);
      }
    }
  },

  'a release has no permissions and no cloud backup'() {
    assert.deepEqual(permissionsIn('main', false), []);
    assert.deepEqual(permissionsIn('release', false), []);
    assert.deepEqual(permissionsIn('release', true), [
      'android.permission.INTERNET',
    ]);
    const [application] = elementsOf(manifest('main'), 'application');
    assert.equal(application.getAttribute('android:allowBackup'), 'false');
  },

  async 'the Kotlin parses and passes ktlint'() {
    const files = [SOURCES, `${MODULE}/android/src`].flatMap(folder =>
      filesUnder(folder, /\.kt$/),
    );
    await run('ktlint', ...files);
    return `${files.length} files`;
  },
};
