import assert from 'node:assert';
import { join } from 'node:path';
import xcode from 'xcode';
import { assertExists, filesUnder, parseFile, read, readXml } from './files.mjs';

const FOLDER = 'ios/LawnCalculator.xcodeproj';
const PROJECT = join(FOLDER, 'project.pbxproj');

/** @param {string} setting */
const pathOf = setting => join('ios', setting.replaceAll('"', ''));

/** Checks that all that the project names exists, and returns the files that it builds the app from. */
export function readXcodeProject() {
  const sections = parseFile(PROJECT, () => xcode.project(PROJECT).parseSync()).hash.project
    .objects;
  const objects = Object.assign({}, ...Object.values(sections));
  const all = kind => Object.values(objects).filter(object => object.isa === kind);

  const namedInSchemes = filesUnder(FOLDER, /\.xcscheme$/).flatMap(scheme =>
    readXml(scheme)('BuildableReference', 'BlueprintIdentifier'),
  );
  for (const id of [...read(PROJECT).match(/\b[0-9A-F]{24}\b/g), ...namedInSchemes]) {
    assert(id in objects, `${FOLDER} names the object ${id}, which it doesn’t have.`);
  }

  for (const { path, sourceTree } of all('PBXFileReference')) {
    const writtenByCocoaPods = path.includes('Target Support Files');
    if (sourceTree === '"<group>"' && !writtenByCocoaPods) {
      assertExists(pathOf(path), PROJECT);
    }
  }
  for (const { buildSettings } of all('XCBuildConfiguration')) {
    if (buildSettings.INFOPLIST_FILE) {
      assertExists(pathOf(buildSettings.INFOPLIST_FILE), PROJECT);
    }
  }

  const filesIn = phase =>
    all(phase)
      .flatMap(({ files }) => files)
      .map(({ value }) => pathOf(objects[objects[value].fileRef].path));
  return { sources: filesIn('PBXSourcesBuildPhase'), resources: filesIn('PBXResourcesBuildPhase') };
}
