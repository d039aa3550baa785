import fs from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

export function resolvePath(filePath) {
  return path.resolve(PROJECT_ROOT, filePath);
}

export function isFileMissing(filePath) {
  return !fs.existsSync(resolvePath(filePath));
}

export function readBytes(filePath) {
  return fs.readFileSync(resolvePath(filePath));
}

export function readText(filePath) {
  return readBytes(filePath).toString('utf8');
}

export function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

/** Returns the root element, and throws when the XML is malformed. */
export function readXml(filePath) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(filePath), 'text/xml').documentElement;
}

export function getElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns the attributes of `element`, keyed without their namespace prefix. */
export function getAttributes(element) {
  return Object.fromEntries(
    Array.from(element.attributes, ({ localName, value }) => [
      localName,
      value,
    ]),
  );
}
