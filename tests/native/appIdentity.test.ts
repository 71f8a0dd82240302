import { readFileSync } from 'node:fs';
import { version } from '../../mobile/package.json';
import { ICON_FILES } from '../../scripts/icons/iconFiles';
import {
  findMatches,
  listMobileFiles,
  readMobileFile,
  resolveMobilePath,
} from './nativeFiles';

const GRADLE_PATH = 'android/app/build.gradle';
const XCODE_PROJECT_PATH = 'ios/Morocota.xcodeproj/project.pbxproj';
const PNG_COLOR_TYPE_RGB = 2;

function readPngHeader(relativePath) {
  const bytes = readFileSync(resolveMobilePath(relativePath));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    colorType: bytes[25],
  };
}

test('both projects have the version of mobile/package.json', () => {
  expect([
    ...findMatches(readMobileFile(GRADLE_PATH), /versionName "(.+)"/g),
    ...findMatches(
      readMobileFile(XCODE_PROJECT_PATH),
      /MARKETING_VERSION = (.+);/g,
    ),
  ]).toEqual([version, version, version]);
});

test.each([
  ['src/app/registerApp.tsx', "COMPONENT_NAME = 'Morocota'"],
  ['ios/Morocota/AppDelegate.swift', 'withModuleName: "Morocota"'],
  [
    'android/app/src/main/java/com/morocota/app/MainActivity.kt',
    'getMainComponentName(): String = "Morocota"',
  ],
])('%s names the root component', (relativePath, expected) => {
  expect(readMobileFile(relativePath)).toContain(expected);
});

test.each([
  [GRADLE_PATH, 'extraPackagerArgs = ["--minify", "true"]'],
  [XCODE_PROJECT_PATH, 'EXTRA_PACKAGER_ARGS = "--minify true"'],
])('%s minifies, as npm run bundle does', (relativePath, expected) => {
  expect(readMobileFile(relativePath)).toContain(expected);
});

test('no file keeps text from the React Native template', () => {
  const templateText = /hello ?world|powered by|MorocotaTests|customize your/i;
  const sourcePaths = [
    GRADLE_PATH,
    ...['android/app/src', 'ios/Morocota', 'ios/Morocota.xcodeproj'].flatMap(
      listMobileFiles,
    ),
  ].filter(name =>
    /\.(gradle|kt|xml|swift|plist|storyboard|pbxproj|xcscheme)$/.test(name),
  );
  expect(
    sourcePaths.filter(name => templateText.test(readMobileFile(name))),
  ).toEqual([]);
});

test.each(ICON_FILES)(
  '$relativePath is $pixelSize pixels square',
  ({ relativePath, pixelSize }) => {
    expect(readPngHeader(relativePath)).toMatchObject({
      width: pixelSize,
      height: pixelSize,
    });
  },
);

test('the iOS icon has no alpha channel, which the App Store rejects', () => {
  expect(
    readPngHeader('ios/Morocota/Images.xcassets/AppIcon.appiconset/AppIcon.png')
      .colorType,
  ).toBe(PNG_COLOR_TYPE_RGB);
});
