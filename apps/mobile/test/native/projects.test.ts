import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { describe, expect, test } from 'vitest';

const APP_DIRECTORY = path.join(import.meta.dirname, '../..');
const requireModule = createRequire(import.meta.url);
const readText = (relativePath) => readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
const parseXml = (relativePath) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(readText(relativePath), 'text/xml');

describe('Android project', () => {
  const MAIN_DIRECTORY = 'android/app/src/main';
  const manifest = parseXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  const listAttributes = (tagName, name) =>
    [...manifest.getElementsByTagName(tagName)].map((element) => element.getAttribute(`android:${name}`));

  test('declares the permissions, links and file types that the adapters need', () => {
    for (const name of [
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE_LOCATION',
      'SCHEDULE_EXACT_ALARM',
      'RECORD_AUDIO',
      'WAKE_LOCK',
    ]) {
      expect(listAttributes('uses-permission', 'name')).toContain(`android.permission.${name}`);
    }
    expect(listAttributes('action', 'name')).toContain('android.speech.RecognitionService');
    expect(listAttributes('data', 'scheme')).toEqual(expect.arrayContaining(['skipper', 'content']));
    expect(listAttributes('data', 'mimeType')).toEqual(
      expect.arrayContaining(
        ['gpx+xml', 'octet-stream', 'zip', 'gzip', 'x-bzip2'].map((subtype) => `application/${subtype}`),
      ),
    );
  });

  test.each([
    ['react-native-html-to-pdf', 'pdfbox-android', 'com.gemalto.jp2'],
    ['react-native-compressor', 'isoparser', 'org.slf4j.impl'],
  ])('%s uses %s, so R8 must accept the absence of %s', (libraryName, artifactName, packageName) => {
    expect(readText(`../../node_modules/${libraryName}/android/build.gradle`)).toContain(artifactName);
    expect(readText('android/app/proguard-rules.pro')).toContain(`-dontwarn ${packageName}.**`);
  });

  test('every XML file is well-formed and its image references resolve', () => {
    const xmlPaths = readdirSync(path.join(APP_DIRECTORY, MAIN_DIRECTORY), { recursive: true }).filter((name) =>
      name.endsWith('.xml'),
    );
    for (const xmlPath of xmlPaths) {
      // AppCompat supplies the abc_ drawables.
      for (const [, type, name] of String(parseXml(`${MAIN_DIRECTORY}/${xmlPath}`)).matchAll(
        /@(drawable|mipmap)\/(?!abc_)(\w+)/g,
      )) {
        expect(xmlPaths).toContainEqual(expect.stringMatching(`${type}[\\w-]*.${name}\\.xml$`));
      }
    }
  });
});

describe('iOS project', () => {
  function readPlistStrings(fileName, key) {
    const elements = [...parseXml(`ios/SkipperToolbox/${fileName}`).getElementsByTagName('*')];
    const keyIndex = elements.findIndex((element) => element.tagName === 'key' && element.textContent === key);
    expect(keyIndex, key).toBeGreaterThan(0);
    const valueElement = elements[keyIndex + 1];
    return [valueElement, ...valueElement.getElementsByTagName('*')]
      .filter(({ tagName }) => tagName === 'string')
      .map(({ textContent }) => textContent);
  }

  test('declares the background modes, usage texts, links, file types and entitlements that the adapters need', () => {
    expect(readPlistStrings('Info.plist', 'UIBackgroundModes')).toEqual(['audio', 'fetch', 'location']);
    expect(readPlistStrings('Info.plist', 'BGTaskSchedulerPermittedIdentifiers')).toEqual(['com.transistorsoft.fetch']);
    expect(readPlistStrings('Info.plist', 'CFBundleURLSchemes')).toEqual(['skipper']);
    expect(readPlistStrings('Info.plist', 'CFBundleDocumentTypes')).toEqual(
      expect.arrayContaining(['public.zip-archive', 'org.gnu.gnu-zip-archive', 'public.bzip2-archive']),
    );
    expect(readPlistStrings('Info.plist', 'UTImportedTypeDeclarations')).toEqual(
      expect.arrayContaining(['gpx', 'grb', 'grib2']),
    );
    for (const name of 'LocationWhenInUse LocationAlwaysAndWhenInUse Microphone Camera PhotoLibrary Motion SpeechRecognition LocalNetwork'.split(
      ' ',
    )) {
      expect(readPlistStrings('Info.plist', `NS${name}UsageDescription`)[0]).toMatch(/\.$/);
    }
    expect(readPlistStrings('SkipperToolbox.entitlements', 'aps-environment')).toEqual(['development']);
    expect(readPlistStrings('PrivacyInfo.xcprivacy', 'NSPrivacyAccessedAPITypes')).toContain(
      'NSPrivacyAccessedAPICategoryDiskSpace',
    );
  });

  test('the Xcode project bundles the sounds, fonts and privacy manifest from existing files', () => {
    const project = requireModule('expo/config-plugins').IOSConfig.XcodeUtils.getPbxproj(APP_DIRECTORY);
    const resourcePaths = project
      .pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid)
      .files.map(({ value }) =>
        project.pbxFileReferenceSection()[project.pbxBuildFileSection()[value].fileRef].path.replaceAll('"', ''),
      );
    for (const fileName of [
      'alarm.wav',
      'warning.wav',
      'PrivacyInfo.xcprivacy',
      'LICENSE_FONT',
      ...readPlistStrings('Info.plist', 'UIAppFonts'),
    ]) {
      const resourcePath = resourcePaths.find((candidate) => candidate.endsWith(`/${fileName}`));
      expect(existsSync(path.join(APP_DIRECTORY, 'ios', resourcePath)), fileName).toBe(true);
    }
  });
});

async function runAutolinking(...commandArguments) {
  const nodeArguments = [requireModule.resolve('expo/bin/autolinking'), ...commandArguments, '--json'];
  return JSON.parse((await promisify(execFile)(process.execPath, nodeArguments, { cwd: APP_DIRECTORY })).stdout);
}

test.concurrent('each native module is installed in one version', async () => {
  expect((await runAutolinking('verify')).duplicates).toEqual([]);
});

test.concurrent.each([
  { platform: 'android', expected: true },
  { platform: 'ios', expected: false },
])('the Android-only libraries are linked on $platform: $expected', async ({ platform, expected }) => {
  const { dependencies } = await runAutolinking('react-native-config', '--platform', platform);
  expect(dependencies).toHaveProperty('react-native-sound');
  for (const name of ['background-timer', 'notify-kit', 'volume-manager'])
    expect(`react-native-${name}` in dependencies, name).toBe(expected);
});

test.each([
  { sound: 'alarm', minLevelDb: -4 },
  { sound: 'warning', minLevelDb: -8 },
])(
  '$sound is shorter than the iOS limit of 30 s and its RMS level exceeds $minLevelDb dBFS',
  ({ sound, minLevelDb }) => {
    const bytes = readFileSync(path.join(APP_DIRECTORY, `assets/sounds/${sound}.wav`));
    const samples = new Int16Array(Uint8Array.from(bytes.subarray(44)).buffer);
    const meanSquare = samples.reduce((sum, sample) => sum + (sample / 0x8000) ** 2, 0) / samples.length;
    expect(samples.length / bytes.readUInt32LE(24)).toBeLessThan(30);
    expect(10 * Math.log10(meanSquare)).toBeGreaterThan(minLevelDb);
  },
);
