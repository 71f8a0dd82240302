import { existsSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {
  findAttributes,
  findMatches,
  listMobileFiles,
  readMobileFile,
  readXml,
  resolveMobilePath,
} from './nativeFiles';

const PROJECT_PATH = 'ios/Morocota.xcodeproj/project.pbxproj';
const project = xcode.project(resolveMobilePath(PROJECT_PATH)).parseSync();
const { objects } = project.hash.project;
const info = plist.parse(readMobileFile('ios/Morocota/Info.plist'));
const privacy = plist.parse(
  readMobileFile('ios/Morocota/PrivacyInfo.xcprivacy'),
);

/** Returns the names of the files in a build phase, following each reference. */
function listPhaseFiles(phaseType) {
  const [phase] = Object.values(objects[phaseType]);
  const references = {
    ...objects.PBXFileReference,
    ...objects.PBXVariantGroup,
  };
  return phase.files.map(
    ({ value }) => references[objects.PBXBuildFile[value].fileRef].name,
  );
}

describe('Xcode project', () => {
  test('references exactly the files of the app directory', () => {
    const referencedPaths = Object.values(objects.PBXFileReference)
      .filter(reference => reference.path?.startsWith('Morocota/'))
      .map(reference => `ios/${reference.path}`);
    const existingPaths = listMobileFiles('ios/Morocota').filter(
      name => !name.includes('.xcassets/') && !name.endsWith('.lproj'),
    );
    expect(referencedPaths.sort()).toEqual(existingPaths.sort());
  });

  test('defines every object ID that it uses', () => {
    const usedIds = findMatches(
      readMobileFile(PROJECT_PATH),
      /\b([0-9A-F]{24})\b/g,
    );
    expect(Object.values(objects).flatMap(Object.keys)).toEqual(
      expect.arrayContaining(usedIds),
    );
  });

  test('compiles both delegates', () => {
    expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual([
      'AppDelegate.swift',
      'SceneDelegate.swift',
    ]);
  });

  test('copies the launch screen, images, translations and privacy manifest', () => {
    expect(listPhaseFiles('PBXResourcesBuildPhase')).toEqual([
      'LaunchScreen.storyboard',
      'Images.xcassets',
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]);
  });

  test.each([
    ['Debug', 'index.dev.js'],
    ['Release', 'index.js'],
  ])('%s builds bundle %s', (configuration, entryFile) => {
    expect(project.getBuildProperty('ENTRY_FILE', configuration)).toBe(
      entryFile,
    );
    expect(existsSync(resolveMobilePath(entryFile))).toBe(true);
  });
});

describe('assets', () => {
  test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])(
    '%s lists the images that it contains',
    name => {
      const directory = `ios/Morocota/Images.xcassets/${name}`;
      const { images } = JSON.parse(
        readMobileFile(`${directory}/Contents.json`),
      );
      expect(images.map(image => path.join(directory, image.filename))).toEqual(
        listMobileFiles(directory).filter(file => file.endsWith('.png')),
      );
    },
  );

  test('the launch screen shows the mark', () => {
    const storyboard = readXml('ios/Morocota/LaunchScreen.storyboard');
    expect(findAttributes(storyboard, 'imageView')).toMatchObject([
      { image: 'LaunchMark' },
    ]);
  });
});

describe('Info.plist', () => {
  test.each([
    ['CFBundleDevelopmentRegion', 'es'],
    ['UIUserInterfaceStyle', 'Dark'],
    ['LSApplicationQueriesSchemes', ['whatsapp']],
    ['UIBackgroundModes', ['fetch']],
    ['BGTaskSchedulerPermittedIdentifiers', ['com.transistorsoft.fetch']],
  ])('%s is %j', (key, expected) => {
    expect(info[key]).toEqual(expected);
  });

  test('names the scene delegate', () => {
    expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject(
      {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    );
  });

  test('asks only for Face ID', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(['NSFaceIDUsageDescription']);
  });

  test.each(['es', 'en'])('the Face ID text exists in %s', language => {
    expect(
      readMobileFile(`ios/Morocota/${language}.lproj/InfoPlist.strings`),
    ).toMatch(/^"NSFaceIDUsageDescription" = "Morocota .+";$/m);
  });

  test('forbids arbitrary cleartext loads', () => {
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('privacy manifest', () => {
  test('declares no tracking', () => {
    expect(privacy.NSPrivacyTracking).toBe(false);
  });

  test.each([
    'EmailAddress',
    'PhoneNumber',
    'PaymentInfo',
    'OtherFinancialInfo',
    'OtherUserContent',
    'UserID',
    'DeviceID',
  ])('declares %s as linked to the user and not used for tracking', type => {
    expect(privacy.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
      }),
    );
  });
});
