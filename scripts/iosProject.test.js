import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { name as appName } from '../app.json';
import { version } from '../package.json';

function resolvePath(relativePath) {
  return path.join(__dirname, '../ios', relativePath);
}

function readSource(relativePath) {
  return fs.readFileSync(resolvePath(relativePath), 'utf8');
}

function listFileNames(directory, extension) {
  return fs
    .readdirSync(resolvePath(directory))
    .filter(fileName => fileName.endsWith(extension));
}

const project = xcode
  .project(resolvePath('Wonderpip.xcodeproj/project.pbxproj'))
  .parseSync();
const infoPlist = plist.parse(readSource('Wonderpip/Info.plist'));
const privacyManifest = plist.parse(
  readSource('Wonderpip/PrivacyInfo.xcprivacy'),
);
const fontFileNames = listFileNames('../src/assets/fonts', '.ttf');

function getFilePaths(buildPhase) {
  const filePaths = buildPhase.files.map(({ value: buildFileId }) => {
    const { fileRef } = project.pbxBuildFileSection()[buildFileId];
    return project.pbxFileReferenceSection()[fileRef].path.replaceAll('"', '');
  });
  return new Set(filePaths);
}

it('compiles every Swift file', () => {
  const swiftPaths = listFileNames('Wonderpip', '.swift').map(
    fileName => `Wonderpip/${fileName}`,
  );

  expect(getFilePaths(project.pbxSourcesBuildPhaseObj())).toEqual(
    new Set(swiftPaths),
  );
});

it('copies every font and resource into the app', () => {
  expect(getFilePaths(project.pbxResourcesBuildPhaseObj())).toEqual(
    new Set([
      ...fontFileNames.map(fileName => `../src/assets/fonts/${fileName}`),
      'Wonderpip/Images.xcassets',
      'Wonderpip/LaunchScreen.storyboard',
      'Wonderpip/PrivacyInfo.xcprivacy',
    ]),
  );
});

it('registers every font, and the one that the Ionicons pod copies', () => {
  expect(new Set(infoPlist.UIAppFonts)).toEqual(
    new Set([...fontFileNames, 'Ionicons.ttf']),
  );
});

it('declares its scene delegate', () => {
  expect(
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations,
  ).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ],
  });
});

it('starts the component that index.js registers', () => {
  expect(readSource('Wonderpip/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

it.each(['Debug', 'Release'])(
  'has the version in package.json for %s',
  configuration => {
    expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(
      version,
    );
  },
);

it('ships no App Transport Security exception', () => {
  expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
});

// App Store Connect rejects an upload without it, because react-native-share links PhotoKit.
it('has a purpose string for the photo library only', () => {
  expect(
    Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
  ).toEqual(['NSPhotoLibraryUsageDescription']);
});

it('declares the required-reason APIs that its libraries call', () => {
  expect(
    privacyManifest.NSPrivacyAccessedAPITypes.map(
      entry => entry.NSPrivacyAccessedAPIType,
    ),
  ).toEqual([
    'NSPrivacyAccessedAPICategoryFileTimestamp',
    'NSPrivacyAccessedAPICategoryUserDefaults',
    'NSPrivacyAccessedAPICategorySystemBootTime',
    'NSPrivacyAccessedAPICategoryDiskSpace',
  ]);
});

it('has an opaque 1024 pixel icon', async () => {
  const metadata = await sharp(
    resolvePath('Wonderpip/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  ).metadata();

  expect(metadata).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
