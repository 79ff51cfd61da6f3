import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { filesUnder, textOf, type Checks } from './workshop';
import { xmlOf } from './xml';

const APP = 'ios/Tallyrod';

export const iosChecks: Checks = {
  'the Xcode project parses, and builds every source and resource'() {
    const [app] = XcodeProject.open(
      `${APP}.xcodeproj/project.pbxproj`,
    ).rootObject.props.targets.filter(PBXNativeTarget.is);
    const built = [app.getSourcesBuildPhase(), app.getResourcesBuildPhase()]
      .flatMap(phase => phase.getFileReferences())
      .filter(PBXFileReference.is)
      .map(file => join('ios', file.props.path ?? ''));
    assert.deepEqual(
      built.sort(),
      [
        ...filesUnder(APP, /\.(swift|storyboard|xcassets|xcprivacy)$/),
        ...filesUnder('assets', /^assets\/\w+$/),
      ].sort(),
    );
  },

  'the plists and the launch screen parse, and name files that exist'() {
    filesUnder(APP, /\.(plist|storyboard|xcprivacy)$/).forEach(xmlOf);
    const info = plist.parse(textOf(`${APP}/Info.plist`));
    assert.deepEqual(
      info.UIAppFonts.map((font: string) => `assets/${font}`).sort(),
      filesUnder('assets/fonts', /\.ttf$/).sort(),
    );
    assert.match(info.NSPhotoLibraryUsageDescription, /\w/);
    assert.equal(info.UISupportedInterfaceOrientations.length, 4);
    // The app moves a file that it is handed, so it must be handed a copy.
    assert.equal(info.LSSupportsOpeningDocumentsInPlace, false);

    const privacy = plist.parse(textOf(`${APP}/PrivacyInfo.xcprivacy`));
    assert.equal(privacy.NSPrivacyTracking, false);
    assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);

    for (const set of filesUnder(APP, /Contents\.json$/).map(dirname)) {
      const { images = [] } = JSON.parse(textOf(`${set}/Contents.json`));
      for (const { filename } of images) {
        assert(existsSync(`${set}/${filename}`), `${basename(set)} is short.`);
      }
    }
  },
};
