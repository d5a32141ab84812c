import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { FONT_FAMILIES, ICON_FONT_FAMILY } from '@/theme/typography';

import { version } from '../../package.json';

const REPOSITORY_ROOT = join(__dirname, '../..');
const PREBUILD_TIMEOUT_MS = 180_000;
const ANDROID_MAIN = 'android/app/src/main';
const FONT_NAMES = [...new Set(Object.values(FONT_FAMILIES).flatMap(Object.values)), ICON_FONT_FAMILY];
const IMAGE_NAMES = readdirSync(join(REPOSITORY_ROOT, 'assets')).filter((name) => name.endsWith('.png'));

let outputDirectory;

/** Removes the whitespace between XML tags, so that a property list's key is followed directly by its value. */
function readOutput(path) {
  return readFileSync(join(outputDirectory, path), 'utf8').replace(/>\s+</g, '><');
}

function listPermissions(sourceSet) {
  const tags = readOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`).match(/<uses-permission .*?>/g);
  const getName = (tag) => tag.match(/android\.permission\.(\w+)/)[1];
  return {
    requested: tags.filter((tag) => !tag.includes('tools:node="remove"')).map(getName),
    removed: tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName),
  };
}

/** Lists what the main manifest and every installed library ask for, without what `buildType` removes. */
function listMergedPermissions(buildType) {
  const { dependencies } = JSON.parse(readOutput('package.json'));
  const libraryPermissions = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(join(outputDirectory, path)))
    .flatMap((path) => readOutput(path).match(/(?<=<uses-permission[^>]*android\.permission\.)\w+/g) ?? []);
  const manifests = [listPermissions('main'), listPermissions(buildType)];
  const requested = new Set([...libraryPermissions, ...manifests.flatMap((manifest) => manifest.requested)]);
  return [...requested].filter((name) => manifests.every((manifest) => !manifest.removed.includes(name))).sort();
}

function readPlistStrings(key) {
  const [, items] = readOutput('ios/Nidan/Info.plist').match(new RegExp(`<key>${key}</key><array>(.*?)</array>`));
  return items.match(/(?<=<string>)[^<]+/g);
}

function listOffsets(firstOffset, count, size) {
  return Array.from({ length: count }, (_, index) => firstOffset + index * size);
}

/** Reads the Windows record of name 6 from the font's OpenType `name` table. */
function readPostScriptName(fontPath) {
  const font = readFileSync(fontPath);
  const tableRecord = listOffsets(12, font.readUInt16BE(4), 16).find(
    (offset) => font.toString('ascii', offset, offset + 4) === 'name',
  );
  const table = font.subarray(font.readUInt32BE(tableRecord + 8));
  const nameRecord = listOffsets(6, table.readUInt16BE(2), 12).find(
    (offset) => table.readUInt16BE(offset) === 3 && table.readUInt16BE(offset + 6) === 6,
  );
  const textOffset = table.readUInt16BE(4) + table.readUInt16BE(nameRecord + 10);
  const text = table.subarray(textOffset, textOffset + table.readUInt16BE(nameRecord + 8));
  return text.swap16().toString('utf16le');
}

beforeAll(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'nidan-prebuild-'));
  for (const path of ['app.config.ts', 'package.json', 'plugins']) {
    cpSync(join(REPOSITORY_ROOT, path), join(outputDirectory, path), { recursive: true });
  }
  // Resizing the real images would take more than half of the prebuild's time, and no test reads the resulting pixels.
  for (const name of IMAGE_NAMES) {
    cpSync(join(__dirname, '../fixtures/small-icon.png'), join(outputDirectory, 'assets', name));
  }
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(outputDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test.each(IMAGE_NAMES)('%s is a PNG of 1,024 × 1,024 pixels', (name) => {
  const png = readFileSync(join(REPOSITORY_ROOT, 'assets', name));
  const header = { type: png.toString('ascii', 12, 16), width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
  expect(header).toEqual({ type: 'IHDR', width: 1024, height: 1024 });
});

describe('the generated Android project', () => {
  test('has the name, application id and version', () => {
    expect(readOutput(`${ANDROID_MAIN}/res/values/strings.xml`)).toContain('<string name="app_name">Nidan</string>');
    expect(readOutput('android/app/build.gradle')).toContain("applicationId 'app.nidan.planner'");
    expect(readOutput('android/app/build.gradle')).toContain(`versionName "${version}"`);
  });

  test('requests only photo access and vibration in a release build', () => {
    expect(listMergedPermissions('release')).toEqual(['READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  });

  test('keeps INTERNET in a development build', () => {
    expect(listMergedPermissions('debug')).toContain('INTERNET');
  });

  test('removes the camera and microphone permissions from every build', () => {
    expect(listPermissions('main').removed).toEqual(['CAMERA', 'RECORD_AUDIO']);
  });

  test('opts out of backups', () => {
    expect(readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain('android:allowBackup="false"');
  });

  test('allows every orientation', () => {
    expect(readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain('android:screenOrientation="unspecified"');
  });

  test('supports English and Japanese', () => {
    const localeConfig = readOutput(`${ANDROID_MAIN}/res/xml/locales_config.xml`);
    expect(localeConfig.match(/(?<=android:name=")\w+/g)).toEqual(['en', 'ja']);
  });

  test('has an adaptive icon with a monochrome layer on the accent color', () => {
    const icon = readOutput(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`);
    expect(icon).toMatch(/<background .*<foreground .*<monochrome /);
    expect(readOutput(`${ANDROID_MAIN}/res/values/colors.xml`)).toContain(`"iconBackground">${LIGHT_COLORS.accent}<`);
  });

  test.each([
    ['values', LIGHT_COLORS.canvas],
    ['values-night', DARK_COLORS.canvas],
  ])('shows the splash screen on the canvas color in %s', (resourceDirectory, expectedColor) => {
    const colors = readOutput(`${ANDROID_MAIN}/res/${resourceDirectory}/colors.xml`);
    expect(colors).toContain(`"splashscreen_background">${expectedColor}<`);
  });

  test.each(FONT_NAMES)('registers the font family %s with the file of that name', (family) => {
    const application = readOutput(`${ANDROID_MAIN}/java/app/nidan/planner/MainApplication.kt`);
    const [, familyResource] = application.match(new RegExp(`addCustomFont\\(this, "${family}", R\\.font\\.(\\w+)`));
    const [, fileResource] = readOutput(`${ANDROID_MAIN}/res/font/${familyResource}.xml`).match(/@font\/(\w+)/);
    const fontPath = join(outputDirectory, ANDROID_MAIN, `res/font/${fileResource}.ttf`);
    expect(readPostScriptName(fontPath)).toBe(family);
  });
});

describe('the generated iOS project', () => {
  const readProject = () => readOutput('ios/Nidan.xcodeproj/project.pbxproj');

  test('has the name, bundle identifier and version', () => {
    const infoPlist = readOutput('ios/Nidan/Info.plist');
    expect(infoPlist).toContain('<key>CFBundleDisplayName</key><string>Nidan</string>');
    expect(infoPlist).toContain(`<key>CFBundleShortVersionString</key><string>${version}</string>`);
    expect(readProject()).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.nidan\.planner"?;/);
  });

  test('runs on iPhone and iPad', () => {
    expect(readProject()).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'lists all four orientations in %s',
    (key) => {
      expect(new Set(readPlistStrings(key)).size).toBe(4);
    },
  );

  test('asks only for photo access', () => {
    expect(readOutput('ios/Nidan/Info.plist').match(/\w+UsageDescription/g)).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each([
    ['en', 'photos you choose'],
    ['ja', '選択した写真'],
  ])('explains photo access in %s', (language, expectedText) => {
    const strings = readOutput(`ios/Nidan/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(strings).toMatch(new RegExp(`NSPhotoLibraryUsageDescription = ".*${expectedText}`));
    expect(readPlistStrings('CFBundleLocalizations')).toContain(language);
  });

  test('declares no tracking and no collected data', () => {
    const privacyManifest = readOutput('ios/Nidan/PrivacyInfo.xcprivacy');
    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacyManifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });

  test('has no iCloud entitlement', () => {
    expect(readOutput('ios/Nidan/Nidan.entitlements')).not.toMatch(/icloud|ubiquity/i);
  });

  test.each(['AppIcon.appiconset', 'SplashScreenLogo.imageset', 'SplashScreenBackground.colorset'])(
    'has a default and a dark variant of %s',
    (assetName) => {
      const { images, colors } = JSON.parse(readOutput(`ios/Nidan/Images.xcassets/${assetName}/Contents.json`));
      const appearances = (images ?? colors).map((variant) => variant.appearances?.[0].value ?? 'default');
      expect(new Set(appearances)).toEqual(new Set(['default', 'dark']));
    },
  );

  test('embeds fonts whose PostScript names are the font families of the theme', () => {
    const fontPaths = readPlistStrings('UIAppFonts').map((fileName) => {
      const [, relativePath] = readProject().match(new RegExp(`path = "([^"]*/${fileName})"`));
      return join(outputDirectory, 'ios', relativePath);
    });
    expect(new Set(fontPaths.map(readPostScriptName))).toEqual(new Set(FONT_NAMES));
  });
});
