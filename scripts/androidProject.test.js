import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import fs from 'node:fs';
import path from 'node:path';
import { name as appName } from '../app.json';
import { version } from '../package.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../android/app/src/main');

const resourcePaths = fs
  .readdirSync(path.join(SOURCE_DIRECTORY, 'res'), { recursive: true })
  .map(resourcePath => path.join('res', resourcePath));
const xmlPaths = [
  'AndroidManifest.xml',
  ...resourcePaths.filter(resourcePath => resourcePath.endsWith('.xml')),
];

function readSource(relativePath) {
  return fs.readFileSync(path.join(SOURCE_DIRECTORY, relativePath), 'utf8');
}

function getElements(xmlPath, tagName) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return [
    ...parser
      .parseFromString(readSource(xmlPath), 'text/xml')
      .getElementsByTagName(tagName),
  ];
}

function getRemovedNames(tagName) {
  return getElements('AndroidManifest.xml', tagName)
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(element => element.getAttribute('android:name'));
}

/** Returns references such as "@color/app_background" to the resources that a file defines. */
function getDefinedResources(resourcePath) {
  const { dir, name } = path.parse(resourcePath);
  const [resourceType] = path.basename(dir).split('-');
  if (resourceType === 'values') {
    return getElements(resourcePath, '*').map(
      element => `@${element.tagName}/${element.getAttribute('name')}`,
    );
  }
  return [`@${resourceType}/${name}`];
}

it.each(xmlPaths)('%s refers only to resources that exist', xmlPath => {
  const references = getElements(xmlPath, '*')
    .flatMap(element => [
      element.textContent,
      ...[...element.attributes].map(({ value }) => value),
    ])
    // AppCompat supplies the resources prefixed with abc_.
    .filter(value => /^@\w+\/(?!abc_)/.test(value));

  expect(resourcePaths.flatMap(getDefinedResources)).toEqual(
    expect.arrayContaining(references),
  );
});

it('has the icon that reminders name', () => {
  expect(resourcePaths.flatMap(getDefinedResources)).toContain(
    '@drawable/ic_notification',
  );
});

it('starts the component that index.js registers', () => {
  expect(readSource('java/com/wonderpip/app/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

it('has the version in package.json', () => {
  expect(readSource('../../build.gradle')).toContain(
    `versionName "${version}"`,
  );
});

it.each([
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.gms.permission.AD_ID',
])('removes the merged permission %s', permission => {
  expect(getRemovedNames('uses-permission')).toContain(permission);
});

it('removes the receiver that fires missed reminders after a reboot', () => {
  expect(getRemovedNames('receiver')).toContain(
    'app.notifee.core.RebootBroadcastReceiver',
  );
});

it.each(['cloud-backup', 'device-transfer'])(
  'excludes all data from %s',
  tagName => {
    const [rules] = getElements('res/xml/data_extraction_rules.xml', tagName);

    const domains = [...rules.getElementsByTagName('exclude')].map(element =>
      element.getAttribute('domain'),
    );

    expect(domains).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);
