import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  findAttributes,
  findMatches,
  listMobileFiles,
  readMobileFile,
  readXml,
  resolveMobilePath,
} from './nativeFiles';

const MAIN = 'android/app/src/main';
const appGradle = readMobileFile('android/app/build.gradle');
const manifest = readXml(`${MAIN}/AndroidManifest.xml`);
const [application] = findAttributes(manifest, 'application');
const permissions = findAttributes(manifest, 'uses-permission');
const resourcePaths = listMobileFiles(`${MAIN}/res`);
const xmlPaths = listMobileFiles(MAIN).filter(name => name.endsWith('.xml'));

function readKotlinClass(className) {
  return readMobileFile(`${MAIN}/java/com/morocota/app/${className}.kt`);
}

/** Returns names such as `mipmap/ic_launcher` and `color/accent`. */
function listResourceNames() {
  return resourcePaths.flatMap(resourcePath => {
    const [resourceType] = path.basename(path.dirname(resourcePath)).split('-');
    if (resourceType !== 'values') {
      return `${resourceType}/${path.parse(resourcePath).name}`;
    }
    return ['color', 'string', 'style'].flatMap(tagName =>
      findAttributes(readXml(resourcePath), tagName).map(
        ({ name }) => `${tagName}/${name}`,
      ),
    );
  });
}

describe('Gradle', () => {
  test('settings.gradle names the hoisted React Native plugin twice', () => {
    const pluginPaths = findMatches(
      readMobileFile('android/settings.gradle'),
      /includeBuild\(["'](.+?)["']\)/g,
    );
    expect(
      pluginPaths.map(name => existsSync(resolveMobilePath('android', name))),
    ).toEqual([true, true]);
  });

  test.each(['reactNativeDir', 'codegenDir', 'cliFile', 'entryFile'])(
    '%s exists',
    property => {
      const [, relativePath] = appGradle.match(
        `${property} = file\\("(.+)"\\)`,
      );
      expect(existsSync(resolveMobilePath('android/app', relativePath))).toBe(
        true,
      );
    },
  );

  test.each(['linux64-bin', 'osx-bin'])(
    'hermesCommand exists for %s',
    directory => {
      const [, command] = appGradle.match(/hermesCommand = "\$rootDir\/(.+)"/);
      const relativePath = command.replace('%OS-BIN%', directory);
      expect(existsSync(resolveMobilePath('android', relativePath))).toBe(true);
    },
  );

  test('the bundle task also tracks core and the lockfile', () => {
    const [, argumentList] = appGradle.match(/inputs\.files\((.+)\)/);
    expect(
      findMatches(argumentList, /"(.+?)"/g).map(relativePath =>
        existsSync(resolveMobilePath('android/app', relativePath)),
      ),
    ).toEqual([true, true]);
  });

  test('only the release key signs a build explicitly', () => {
    expect(findMatches(appGradle, /signingConfig (\S+)/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test('no signing password is in the repository', () => {
    expect(findMatches(appGradle, /(?:store|key)Password (\S+)/g)).toEqual([
      'MOROCOTA_UPLOAD_STORE_PASSWORD',
      'MOROCOTA_UPLOAD_KEY_PASSWORD',
    ]);
  });
});

describe('manifest', () => {
  test('requests only the network, notifications and biometrics', () => {
    const requested = permissions.filter(entry => !entry['tools:node']);
    expect(requested.map(entry => entry['android:name'])).toEqual([
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.USE_BIOMETRIC',
    ]);
  });

  test("removes Notifee's exact-alarm permission", () => {
    expect(permissions).toContainEqual({
      'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
      'tools:node': 'remove',
    });
  });

  test('declares a query for the whatsapp scheme', () => {
    const queries = manifest.getElementsByTagName('queries').item(0);
    expect(findAttributes(queries, 'data')).toEqual([
      { 'android:scheme': 'whatsapp' },
    ]);
  });

  test('turns off backups', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('leaves cleartext traffic to the per-variant placeholder', () => {
    expect(application['android:usesCleartextTraffic']).toBe(
      '${usesCleartextTraffic}',
    );
  });
});

describe('resources', () => {
  test('every referenced resource exists', () => {
    const references = xmlPaths.flatMap(xmlPath =>
      findMatches(readMobileFile(xmlPath), /[">]@(\w+\/\w+)/g),
    );
    expect(references).toContain('mipmap/ic_launcher_monochrome');
    expect(listResourceNames()).toEqual(expect.arrayContaining(references));
  });

  test('the icon that notifications name exists', () => {
    const [, iconName] = readMobileFile(
      'src/services/push/createNotifeeCenter.ts',
    ).match(/smallIcon: '(\w+)'/);
    expect(listResourceNames()).toContain(`drawable/${iconName}`);
  });

  test.each(xmlPaths)('%s is well-formed', xmlPath => {
    expect(() => readXml(xmlPath)).not.toThrow();
  });

  test('a device transfer excludes the databases', () => {
    const transfer = readXml(`${MAIN}/res/xml/data_extraction_rules.xml`)
      .getElementsByTagName('device-transfer')
      .item(0);
    expect(findAttributes(transfer, 'exclude')).toContainEqual({
      domain: 'database',
      path: '.',
    });
  });
});

describe('Kotlin', () => {
  test('the fragment factory is set before super.onCreate', () => {
    expect(readKotlinClass('MainActivity')).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });

  test('the app switcher gets no screenshot', () => {
    expect(readKotlinClass('MainActivity')).toContain(
      'setRecentsScreenshotEnabled(false)',
    );
  });

  test('debug builds load the dev entry', () => {
    expect(readKotlinClass('MainApplication')).toContain(
      'jsMainModulePath = "index.dev"',
    );
  });
});
