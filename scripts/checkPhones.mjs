// Everything about a phone build that can be checked without Xcode or the Android SDK.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { checkAndroid } from './phones/android.mjs';
import { read } from './phones/files.mjs';
import { checkIos } from './phones/ios.mjs';

const OUT = 'build/phones';
const HERMESC = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc' }[process.platform];

/** @param {string} program @param {string[]} args @returns {string} */
function run(program, ...args) {
  return execFileSync(program, args, {
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** @param {string} platform @param {string} entry @param {string} name */
function bundle(platform, entry, name) {
  const output = join(OUT, `${name}.js`);
  run(
    'npx',
    'react-native',
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--entry-file',
    entry,
    '--bundle-output',
    output,
  );
  run(
    `node_modules/hermes-compiler/hermesc/${HERMESC}`,
    '-w',
    '-emit-binary',
    '-out',
    `${output}.hbc`,
    output,
  );
  console.log(`${name}: bundled and compiled to Hermes bytecode`);
}

/** The tree as a fresh clone has it on a Mac: one folder, spelled Screens. */
function bundleMergedTree() {
  const merged = join(OUT, 'merged');
  for (const path of ['index.js', 'App.tsx', 'app.json', 'tsconfig.json', 'src', 'web']) {
    cpSync(path, join(merged, path), {
      recursive: true,
      filter: source => source !== join('src', 'screens'),
    });
  }
  cpSync('src/screens', join(merged, 'src/Screens'), { recursive: true });
  bundle('ios', join(merged, 'index.js'), 'merged-screens');
  run('npx', 'vite', 'build', join(merged, 'web'), '-c', 'web/vite.config.mts');
  console.log('merged-screens: built for the browser');
}

/** @returns {string[]} the native libraries' folders */
function checkAutolinking() {
  const { dependencies } = JSON.parse(run('npx', 'react-native', 'config'));
  const native = Object.keys(JSON.parse(read('package.json')).devDependencies).filter(name =>
    readdirSync(join('node_modules', name)).some(
      file => file.endsWith('.podspec') && name !== 'react-native',
    ),
  );
  for (const name of native) {
    const { ios, android } = dependencies[name]?.platforms ?? {};
    assert(ios && android, `${name} is not autolinked on both phones.`);
  }
  console.log(`autolinking: ${native.length} native libraries on both phones`);
  return native.map(name => join('node_modules', name));
}

/** @param {string[]} libraries */
function checkNativeProjects(libraries) {
  const app = { component: JSON.parse(read('app.json')).name, scheme: 'lawncalculator', libraries };
  checkIos(app);
  checkAndroid(app);
  console.log('native projects: both parse, and all that they name exists');
}

function checkCodegen() {
  const output = join(OUT, 'codegen');
  for (const platform of ['ios', 'android']) {
    run(
      'node',
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '-p',
      '.',
      '-t',
      platform,
      '-o',
      output,
    );
  }
  const providers = readdirSync(output, { recursive: true, encoding: 'utf8' }).find(path =>
    path.endsWith('RCTModuleProviders.mm'),
  );
  assert(providers && existsSync(join(output, 'android')), 'Codegen wrote nothing.');
  // Registered as a module provider, it crashes iOS at launch.
  assert(
    !read(join(output, providers)).includes('RNDatePicker'),
    'The date picker’s patch is not applied.',
  );
  console.log('codegen: ran for both phones');
}

checkNativeProjects(checkAutolinking());
rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });
bundle('ios', 'index.js', 'ios');
bundle('android', 'index.js', 'android');
bundleMergedTree();
checkCodegen();
