import fs from 'node:fs';
import path from 'node:path';
import { getElements, readXml, resolvePath } from './projectFiles';

export const RESOURCE_DIRECTORY = 'android/app/src/main/res';

export function readResource(filePath) {
  return readXml(`${RESOURCE_DIRECTORY}/${filePath}`);
}

/** Returns the text of each `tagName` element, keyed by its name attribute. */
export function readResourceValues(filePath, tagName) {
  return Object.fromEntries(
    getElements(readResource(filePath), tagName).map(element => [
      element.getAttribute('name'),
      element.textContent,
    ]),
  );
}

export function listResourceFiles() {
  return fs
    .readdirSync(resolvePath(RESOURCE_DIRECTORY), { recursive: true })
    .filter(filePath => path.extname(filePath) !== '');
}

function getResourceIds(filePath) {
  const { dir, name } = path.parse(filePath);
  const [resourceType] = dir.split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${name}`];
  }
  return getElements(readResource(filePath), '*').map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

/** Returns every resource that the app defines, as `@type/name`. */
export function listResourceIds() {
  return listResourceFiles().flatMap(getResourceIds);
}
