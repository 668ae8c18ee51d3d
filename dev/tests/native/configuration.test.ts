import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { nativeLibraries, prebuild } from './prebuild';

const IOS = 'ios/Midwatch';
const ANDROID = 'android/app/src/main';

let project, libraries;
beforeAll(async () => {
  [project, libraries] = await Promise.all([prebuild(), nativeLibraries()]);
}, 180_000);
afterAll(() => project.remove());

const found = (text, pattern) => [...new Set(text.match(pattern))].sort();
const readAll = (paths) =>
  paths
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');

const plist = (name) => project.text(`${IOS}/${name}`).replace(/>\s+</g, '><');
const manifest = () => project.text(`${ANDROID}/AndroidManifest.xml`);
/** What Gradle merges into the release's manifest. */
const allManifests = () =>
  manifest() +
  readAll(
    libraries.flatMap((root) =>
      ['android', 'ReactAndroid'].map((folder) =>
        join(root, folder, 'src/main/AndroidManifest.xml'),
      ),
    ),
  );

describe('the iOS project', () => {
  it("has Midwatch's ID, link scheme, icon and splash", () => {
    expect(project.text(`${IOS}.xcodeproj/project.pbxproj`)).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.midwatch\.console"?;/,
    );
    expect(plist('Info.plist')).toContain('CFBundleURLSchemes</key><array><string>midwatch<');
    expect(project.text(`${IOS}/SplashScreen.storyboard`)).toContain('image="SplashScreenLogo"');

    const icon = project.bytes(
      `${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
    );
    // The App Store refuses an icon with an alpha channel. PNG's colour type 2 has none.
    expect({ width: icon.readUInt32BE(16), colourType: icon[25] }).toEqual({
      width: 1024,
      colourType: 2,
    });
  });

  it('asks only for Face ID and the local network, and says why', () => {
    const info = plist('Info.plist');
    expect(found(info, /NS\w+UsageDescription/g)).toEqual([
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
    expect(info).toContain('NSFaceIDUsageDescription</key><string>Midwatch uses Face ID to unlock');
    expect(info).not.toMatch(/UIBackgroundModes|UIFileSharingEnabled/);
    expect(plist('Midwatch.entitlements')).not.toContain('<key>');
  });

  it('allows no cleartext traffic', () => {
    expect(plist('Info.plist')).toContain(
      '<dict><key>NSAllowsArbitraryLoads</key><false/><key>NSAllowsLocalNetworking</key><false/></dict>',
    );
  });

  it('turns the HTTP cache off before any JavaScript runs', () => {
    expect(project.text(`${IOS}/AppDelegate.swift`)).toMatch(
      /didFinishLaunching[^}]+URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0[^}]+startReactNative/,
    );
  });

  it("declares no tracking, no collected data, and the kinds of API in its libraries' manifests", () => {
    const privacy = plist('PrivacyInfo.xcprivacy');
    expect(privacy).toContain('NSPrivacyTracking</key><false/>');
    expect(privacy).toContain('NSPrivacyCollectedDataTypes</key><array/>');

    const theirs = readAll(
      libraries.flatMap((root) =>
        readdirSync(root, { recursive: true })
          .filter((path) => path.endsWith('.xcprivacy'))
          .map((path) => join(root, path)),
      ),
    );
    const category = /NSPrivacyAccessedAPICategory\w+/g;
    expect(found(privacy, category)).toEqual(found(theirs, category));
  });
});

describe('the Android project', () => {
  it("has Midwatch's ID, link scheme, adaptive icon and splash", () => {
    expect(project.text('android/app/build.gradle')).toContain(
      "applicationId 'app.midwatch.console'",
    );
    expect(manifest()).toContain('android:scheme="midwatch"');
    expect(
      found(
        project.text(`${ANDROID}/res/mipmap-anydpi-v26/ic_launcher.xml`),
        /(?<=@mipmap\/ic_launcher_)\w+/g,
      ),
    ).toEqual(['background', 'foreground', 'monochrome']);
    expect(project.text(`${ANDROID}/res/values-night/colors.xml`)).toContain(
      '"splashscreen_background">#0a0e16',
    );
  });

  it("holds only the permissions that it uses, its libraries' included", () => {
    const requests = allManifests().match(/<uses-permission[^>]+>/g);
    const namesIn = (tags) => found(tags.join(), /(?<=android:name=")[^"]+/g);
    const removed = namesIn(requests.filter((tag) => tag.includes('tools:node="remove"')));
    expect(namesIn(requests).filter((name) => !removed.includes(name))).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      // expo-screen-capture registers for screenshots as it loads, which needs this.
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  it("lets nothing lift Android's ban on cleartext traffic", () => {
    expect(allManifests()).not.toMatch(/usesCleartextTraffic="true"|networkSecurityConfig/);
  });

  it('keeps keys out of backups and out of transfers to a new phone', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    const [rules] = manifest().match(/(?<=dataExtractionRules="@xml\/)\w+/);
    expect(
      readAll(libraries.map((root) => join(root, `android/src/main/res/xml/${rules}.xml`))),
    ).toMatch(/<device-transfer>[^]*<exclude domain="sharedpref" path="SecureStore/);
  });
});
