import assert from 'node:assert';
import { basename, dirname, join } from 'node:path';
import plist from 'plist';
import { assertExists, assertSourceDoes, filesUnder, parseFile, read, readXml } from './files.mjs';
import { readXcodeProject } from './xcodeProject.mjs';

const APP = 'ios/LawnCalculator';

// The store looks for these in the binary, whether or not the app ever calls them.
const APIS_NEEDING_A_REASON = {
  NSPrivacyAccessedAPICategoryDiskSpace: /NSFileSystem(Free)?Size|[vV]olume\w+Capacity|statv?fs\(/,
  NSPrivacyAccessedAPICategoryFileTimestamp: /NSFile(Creation|Modification)Date|\b[fl]?stat\(/,
  NSPrivacyAccessedAPICategorySystemBootTime: /systemUptime|mach_absolute_time/,
  NSPrivacyAccessedAPICategoryUserDefaults: /UserDefaults/,
  NSPrivacyAccessedAPICategoryActiveKeyboards: /activeInputModes/,
};
const APIS_NEEDING_A_PURPOSE = {
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSMicrophoneUsageDescription: /requestAccess\(for: \.audio\)|requestRecordPermission/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
  NSLocationWhenInUseUsageDescription: /CLLocationManager/,
};

/** @param {Record<string, any>} info @param {string[]} sources @param {string} component */
function checkSceneLifeCycle(info, sources, component) {
  const scenes = info.UIApplicationSceneManifest?.UISceneConfigurations;
  const delegate = scenes?.UIWindowSceneSessionRoleApplication?.[0]?.UISceneDelegateClassName;
  assert(delegate, 'Info.plist names no scene delegate, so the app would trap at launch.');

  const name = delegate.replace('$(PRODUCT_MODULE_NAME).', '');
  const source = sources.find(path => basename(path) === `${name}.swift`);
  assert(source, `Info.plist names ${name}, which the Xcode project doesn’t compile.`);
  assertSourceDoes(source, {
    'be a scene delegate': new RegExp(`class ${name}: .*UIWindowSceneDelegate`),
    'make the window from its scene': /UIWindow\(windowScene:/,
    'set AppDelegate.window, which the date picker reads': /appDelegate\.window = /,
    [`start ${component}`]: new RegExp(`startReactNative\\(\\s*withModuleName: "${component}"`),
    'pass on a cold start’s link': /launchOptions\[\.url\] = .*launchOptions: launchOptions/s,
    'pass on later links': /openURLContexts.*RCTLinkingManager\.application/s,
  });
}

/** @param {Record<string, any>} info @param {string[]} resources */
function checkResources(info, resources) {
  const bundled = resources.map(path => basename(path));
  const storyboard = `${info.UILaunchStoryboardName}.storyboard`;
  for (const name of [...info.UIAppFonts, storyboard, 'PrivacyInfo.xcprivacy']) {
    assert(bundled.includes(name), `Neither the Xcode project nor a pod bundles ${name}.`);
  }
  readXml(join(APP, storyboard));
  for (const contents of filesUnder(APP, /Contents\.json$/)) {
    for (const { filename } of parseFile(contents, JSON.parse).images ?? []) {
      assertExists(join(dirname(contents), filename), contents);
    }
  }
}

/** @param {Record<string, any>} info @param {string[]} librarySources */
function checkPrivacy(info, librarySources) {
  const manifest = parseFile(join(APP, 'PrivacyInfo.xcprivacy'), plist.parse);
  const withReason = manifest.NSPrivacyAccessedAPITypes.filter(
    api => api.NSPrivacyAccessedAPITypeReasons.length > 0,
  ).map(api => api.NSPrivacyAccessedAPIType);
  const undeclared = [
    ...Object.entries(APIS_NEEDING_A_REASON).filter(([key]) => !withReason.includes(key)),
    ...Object.entries(APIS_NEEDING_A_PURPOSE).filter(([key]) => !info[key]),
  ];
  for (const [key, api] of undeclared) {
    const user = librarySources.find(path => api.test(read(path)));
    assert(!user, `The store would refuse the app: ${user} needs ${key} to be declared.`);
  }
}

/** @param {{ component: string, scheme: string, libraries: string[] }} app */
export function checkIos({ component, scheme, libraries }) {
  const inLibraries = pattern => libraries.flatMap(folder => filesUnder(folder, pattern));
  const { sources, resources } = readXcodeProject();
  const info = parseFile(join(APP, 'Info.plist'), plist.parse);

  checkSceneLifeCycle(info, sources, component);
  checkResources(info, [...resources, ...inLibraries(/\.ttf$/)]);
  checkPrivacy(info, inLibraries(/\.(m|mm|swift)$/));
  assert(
    info.CFBundleURLTypes.some(type => type.CFBundleURLSchemes.includes(scheme)),
    `Info.plist must claim ${scheme}:// links.`,
  );
  assertSourceDoes('ios/Podfile', {
    'raise every pod’s deployment target, or Xcode 27 won’t build':
      /post_install.*pods_project\.targets.*\['IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version/s,
  });
  assertSourceDoes('node_modules/react-native-fs/RNFSManager.m', {
    'have its patch, without which read() throws': /length: \(NSInteger\)length/,
  });
  assertSourceDoes(
    'node_modules/@react-native-community/cli-platform-apple/build/commands/runCommand/runOnSimulator.js',
    { 'know Device Hub, which replaces Simulator in Xcode 27': /DeviceHub/ },
  );
}
