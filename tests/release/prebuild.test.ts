import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../..');
const CONFIG_INPUTS = ['app.config.js', 'package.json', 'assets', 'locales', 'plugins'];

let outputDirectory;
const readOutput = (relativePath) => readFileSync(path.join(outputDirectory, relativePath), 'utf8');
const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readOutput('ios/Etala/Info.plist');

// Prebuild rewrites package.json, so it runs on a copy of its inputs.
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'etala-prebuild-'));
  for (const input of CONFIG_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_BASE_URL: 'https://etala.example',
    },
  });
}, 300_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  test.each([
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
  ])('the manifest removes %s, also when a library declares it', (permission) => {
    const declarations = readManifest().match(
      new RegExp(`<uses-permission[^>]*\\.${permission}"[^>]*>`, 'g'),
    );
    expect(declarations).toEqual([expect.stringContaining('tools:node="remove"')]);
  });

  test.each(['/s/', '/i/'])('a verified intent filter opens %s links', (pathPrefix) => {
    const [filter] = readManifest().match(
      /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s,
    );
    expect(filter).toContain(
      `android:scheme="https" android:host="etala.example" android:pathPrefix="${pathPrefix}"`,
    );
  });

  test.each([
    'android:name="com.whatsapp"',
    'android:name="com.whatsapp.w4b"',
    'android:scheme="whatsapp"',
  ])('the manifest queries %s', (attribute) => {
    expect(
      readManifest()
        .match(/<queries>.*?<\/queries>/gs)
        .join(''),
    ).toContain(attribute);
  });

  test('the theme opts out of forced dark mode', () => {
    expect(readOutput('android/app/src/main/res/values/styles.xml')).toMatch(
      /name="android:forceDarkAllowed"[^>]*>false</,
    );
  });

  test('the AsyncStorage limit is 256 MB', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });
});

describe('iOS', () => {
  test('the app does not ask for the microphone', () => {
    expect(readInfoPlist()).not.toContain('NSMicrophoneUsageDescription');
  });

  test('the app may query the whatsapp scheme', () => {
    expect(readInfoPlist()).toMatch(
      /LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>whatsapp</,
    );
  });

  test('the public host is an associated domain', () => {
    expect(readOutput('ios/Etala/Etala.entitlements')).toContain('applinks:etala.example');
  });

  test('the permission texts are translated into French', () => {
    expect(readOutput('ios/Etala/Supporting/fr.lproj/InfoPlist.strings')).toContain(
      'Etala utilise la caméra',
    );
  });
});
