// Makes the Metro release bundles in build/, and checks which modules each contains.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

interface BundleTarget {
  name: string;
  entryFile: string;
  platform: 'android' | 'ios';
  forbiddenPaths: string[];
}

const BYTES_PER_MEGABYTE = 1_000_000;
const DEVELOPMENT_PATHS = [
  'dev/',
  'test/',
  'e2e/',
  'node_modules/react-native-web/',
];
const PHONE_ONLY_PATHS = [
  'src/native/device/phone/',
  'src/screens/phone/',
  'node_modules/@notifee/',
  'node_modules/@react-native-clipboard/',
  'node_modules/@react-native-community/datetimepicker/',
  'node_modules/react-native-background-fetch/',
  'node_modules/react-native-camera-kit/',
  'node_modules/react-native-image-picker/',
  'node_modules/react-native-permissions/',
];
// A spec throws on import in an app that lacks its native module.
const TV_ONLY_PATHS = ['src/native/specs/', 'src/screens/tv/'];

const TARGETS: BundleTarget[] = [
  {
    name: 'tv',
    entryFile: 'index.tv.js',
    platform: 'android',
    forbiddenPaths: PHONE_ONLY_PATHS,
  },
  {
    name: 'phone-android',
    entryFile: 'index.js',
    platform: 'android',
    forbiddenPaths: TV_ONLY_PATHS,
  },
  {
    name: 'phone-ios',
    entryFile: 'index.js',
    platform: 'ios',
    forbiddenPaths: TV_ONLY_PATHS,
  },
];

function buildBundle({name, entryFile, platform}: BundleTarget): string {
  const outputDirectory = path.join('build', name);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, {recursive: true});
  execFileSync(
    'react-native',
    [
      'bundle',
      '--dev=false',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  return bundlePath;
}

function listModulePaths(bundlePath: string): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources.map(source => path.relative('.', source));
}

for (const target of TARGETS) {
  const bundlePath = buildBundle(target);
  const modulePaths = listModulePaths(bundlePath);
  const sizeMegabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
  console.log(
    `${bundlePath}: ${sizeMegabytes.toFixed(2)} MB, ${modulePaths.length} modules`,
  );

  for (const forbiddenPath of [
    ...DEVELOPMENT_PATHS,
    ...target.forbiddenPaths,
  ]) {
    const modulePath = modulePaths.find(candidate =>
      candidate.startsWith(forbiddenPath),
    );
    if (modulePath) {
      console.error(
        `The ${target.name} bundle must not contain ${modulePath}.`,
      );
      process.exitCode = 1;
    }
  }
}
