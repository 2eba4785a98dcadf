import {XMLParser} from 'fast-xml-parser';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import {parse} from 'plist';

export const ANDROID = 'android/app/src/main';
export const KOTLIN = `${ANDROID}/java/app/afterwant`;
export const IOS_FOLDERS = [
  'ios/Afterwant',
  'ios/AfterwantWidget',
  'ios/Shared',
];

export const read = path => readFileSync(path, 'utf8');
export const readJson = path => JSON.parse(read(path));
export const readPlist = path => parse(read(path));

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});
/** Every element comes as a list. Throws on XML that is not well formed. */
export const parseXml = text => xml.parse(text, true);
export const readXml = path => parseXml(read(path));

export const filesIn = folder =>
  readdirSync(folder, {recursive: true})
    .map(name => `${folder}/${name}`.replaceAll('\\', '/'))
    .filter(path => !path.includes('/.') && statSync(path).isFile());

/** The distinct first groups of a pattern, sorted. */
export const found = (pattern, text) =>
  [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();

export const androidValues = (file, tag) =>
  Object.fromEntries(
    readXml(`${ANDROID}/res/${file}`).resources[0][tag].map(value => [
      value.name,
      value['#text'],
    ]),
  );

export function pngHeader(path) {
  const bytes = readFileSync(path);
  return {width: bytes.readUInt32BE(16), hasAlpha: bytes[25] >= 4};
}
