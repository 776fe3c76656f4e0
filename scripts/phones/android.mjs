import assert from 'node:assert';
import { basename, join, parse } from 'node:path';
import { assertExists, assertSourceDoes, filesUnder, read, readXml } from './files.mjs';

const MAIN = 'android/app/src/main';
const MANIFEST = join(MAIN, 'AndroidManifest.xml');
const NOTIFICATIONS = 'src/utils/device/notifications.ts';

/** The resources that a file defines, each as `type/name`. @param {string} path */
function resourcesIn(path) {
  const { dir, name } = parse(path);
  const [type] = basename(dir).split('-');
  if (type !== 'values') {
    return [`${type}/${name}`];
  }
  const attributes = readXml(path);
  return ['color', 'string', 'style'].flatMap(tag =>
    attributes(tag, 'name').map(value => `${tag}/${value}`),
  );
}

function checkResources() {
  const defined = filesUnder(join(MAIN, 'res'), /\.\w+$/).flatMap(resourcesIn);
  const assertDefined = (resource, namedBy) =>
    assert(defined.includes(resource), `${namedBy} names @${resource}, which doesn’t exist.`);

  for (const path of filesUnder(MAIN, /\.xml$/)) {
    readXml(path);
    // AppCompat supplies those that start with abc_.
    for (const [, resource] of read(path).matchAll(/[">]@(\w+\/(?!abc_)\w+)/g)) {
      assertDefined(resource, path);
    }
  }
  const [, smallIcon] = read(NOTIFICATIONS).match(/smallIcon: '(\w+)'/);
  assertDefined(`drawable/${smallIcon}`, NOTIFICATIONS);
}

function checkGradlePaths() {
  const appPaths = /^\s*(?:storeFile file\('|sourceSets.* "|proguardFiles .*, ")([^'"]+)/gm;
  for (const [, path] of read('android/app/build.gradle').matchAll(appPaths)) {
    assertExists(join('android/app', path), 'android/app/build.gradle');
  }
  for (const [, path] of read('android/build.gradle').matchAll(/"\$rootDir\/([^"]+)/g)) {
    assertExists(join('android', path), 'android/build.gradle');
  }
}

/** @param {{ component: string, scheme: string }} app */
export function checkAndroid({ component, scheme }) {
  checkResources();
  checkGradlePaths();

  const attributes = readXml(MANIFEST);
  const [, namespace] = read('android/app/build.gradle').match(/namespace "(.+)"/);
  const sourceOf = tag => {
    const className = namespace + attributes(tag, 'android:name')[0];
    return join(MAIN, 'java', `${className.replaceAll('.', '/')}.kt`);
  };
  assertExists(sourceOf('application'), MANIFEST);
  assertExists(sourceOf('activity'), MANIFEST);
  assertSourceDoes(sourceOf('activity'), {
    [`start ${component}`]: new RegExp(`getMainComponentName.* = "${component}"`),
    'keep a link that arrives early': /onNewIntent.*setIntent\(intent\)/s,
    'drop a link that Android repeats': /LAUNCHED_FROM_HISTORY.*intent\.data = null/s,
  });
  assert(
    attributes('data', 'android:scheme').includes(scheme),
    `${MANIFEST} must claim ${scheme}:// links.`,
  );
  assert(
    attributes('activity', 'android:launchMode').includes('singleTask'),
    `${MANIFEST} must use singleTask, or a link would start a second copy of the app.`,
  );
}
