// Parses the Xcode project, which no test can compile, and checks its references.

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { fonts } from '../../src/theme/typography';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  files: string[];
  fileRef: string;
}

const resolvePath = (filePath: string) =>
  path.resolve(__dirname, '../../ios', filePath);
const readText = (filePath: string) =>
  readFileSync(resolvePath(filePath), 'utf8');

const objectById = parseProject(readText('Voiela.xcodeproj/project.pbxproj'))
  .objects as Record<string, ProjectObject>;
const objects = Object.values(objectById);
const info = plist.parse(readText('Voiela/Info.plist'));

function getBuildPhaseFileNames(isa: string) {
  const buildPhase = objects.find(object => object.isa === isa);
  return buildPhase?.files.map(id => objectById[objectById[id].fileRef].name);
}

test('every referenced source, resource and font exists', () => {
  const filePaths = objects
    .map(object => object.path ?? '')
    .filter(filePath => /^(Voiela|\.\.)\//.test(filePath));
  expect(filePaths).toContain('Voiela/Info.plist');
  expect(
    filePaths.filter(filePath => !existsSync(resolvePath(filePath)))
  ).toEqual([]);
});

test('every Swift file is compiled', () => {
  const fileNames = readdirSync(resolvePath('Voiela')).filter(name =>
    name.endsWith('.swift')
  );
  expect(getBuildPhaseFileNames('PBXSourcesBuildPhase')?.sort()).toEqual(
    fileNames.sort()
  );
});

test('the fonts, translations and privacy manifest are copied into the app', () => {
  expect(getBuildPhaseFileNames('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([
      ...info.UIAppFonts,
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ])
  );
});

test('the registered fonts are those of the theme', () => {
  const fontNames = info.UIAppFonts.map((name: string) =>
    name.replace(/_\d+(\D+)\.ttf/, '-$1')
  );
  expect(fontNames).toEqual(Object.values(fonts));
});

test.each(['fr', 'en'])('every permission has a text in %s', language => {
  const expectedKeys = [
    ...Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary),
  ];
  const entries = readText(
    `Voiela/${language}.lproj/InfoPlist.strings`
  ).matchAll(/^"(\w+)" = "[^"]+";$/gm);
  expect([...entries].map(([, key]) => key).sort()).toEqual(
    expectedKeys.sort()
  );
});

test('the privacy manifest declares no tracking', () => {
  expect(
    plist.parse(readText('Voiela/PrivacyInfo.xcprivacy')).NSPrivacyTracking
  ).toBe(false);
});
