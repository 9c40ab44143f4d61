import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fontFamilies } from '../../src/theme';
import { rootDirectory } from '../processes/childProcess';

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(rootDirectory, relativePath), 'utf8');
}

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = readProjectFile('ios/Pehchaan/Info.plist');
const xcodeProject = readProjectFile('ios/Pehchaan.xcodeproj/project.pbxproj');
const familyNames = [
  ...new Set(
    Object.values(fontFamilies).flatMap(families => Object.values(families)),
  ),
];

describe('Android', () => {
  it('can probe for WhatsApp and WhatsApp Business by their common scheme', () => {
    expect(manifest).toMatch(
      /<queries>.*android:scheme="whatsapp".*<\/queries>/s,
    );
  });

  it.each(['com.whatsapp', 'com.whatsapp.w4b'])(
    'can see the package %s',
    name => {
      expect(manifest).toContain(`<package android:name="${name}" />`);
    },
  );

  it('gets no READ_MEDIA permission from its own manifest or a library', () => {
    const { dependencies } = JSON.parse(readProjectFile('package.json'));
    const libraryManifests = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(relativePath =>
        existsSync(path.join(rootDirectory, relativePath)),
      )
      .map(readProjectFile);

    expect(libraryManifests.length).toBeGreaterThan(10);
    expect([manifest, ...libraryManifests].join()).not.toContain('READ_MEDIA_');
  });

  it("exposes both file roots, and nothing else, through the share library's provider", () => {
    const libraryManifest = readProjectFile(
      'node_modules/react-native-share/android/src/main/AndroidManifest.xml',
    );
    const paths = readProjectFile(
      'android/app/src/main/res/xml/share_download_paths.xml',
    );

    expect(libraryManifest).toContain('@xml/share_download_paths');
    expect(
      [...paths.matchAll(/<([\w-]+) name="\w+" path="(.*?)"/g)].map(match =>
        match.slice(1),
      ),
    ).toEqual([
      ['files-path', 'documents/'],
      ['cache-path', 'cache/'],
    ]);
  });

  it('keeps client data out of backups', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });
});

describe('iOS', () => {
  it('can probe for WhatsApp', () => {
    expect(infoPlist).toMatch(
      /LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>whatsapp</,
    );
  });

  it.each(['en', 'hi', 'gu'])('has every permission text in %s', language => {
    const keyPattern = /NS\w+UsageDescription/g;
    const strings = readProjectFile(
      `ios/Pehchaan/${language}.lproj/InfoPlist.strings`,
    );

    expect(strings.match(keyPattern)?.sort()).toEqual(
      infoPlist.match(keyPattern)?.sort(),
    );
  });

  it.each(familyNames)('bundles and registers the font %s', familyName => {
    const fileNamePattern = familyName.replace('-', '_\\d{3}');
    const fontPath =
      new RegExp(`path = "(.*/${fileNamePattern}\\.ttf)"`).exec(
        xcodeProject,
      )?.[1] ?? 'missing';

    expect(existsSync(path.join(rootDirectory, 'ios', fontPath))).toBe(true);
    expect(infoPlist).toContain(`<string>${path.basename(fontPath)}</string>`);
  });
});
