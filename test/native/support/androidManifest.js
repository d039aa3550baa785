import { getAttributes, getElements, readXml } from './projectFiles';

export function readManifest(sourceSet) {
  return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

export function getNames(parent, tagName) {
  return getElements(parent, tagName).map(
    element => getAttributes(element).name,
  );
}

export function getFirstAttributes(parent, tagName) {
  return getAttributes(getElements(parent, tagName)[0]);
}

export function getIntentFilters(manifest, componentTagName) {
  const [component] = getElements(manifest, componentTagName);
  return getElements(component, 'intent-filter').map(filter => ({
    ...getAttributes(filter),
    actions: getNames(filter, 'action'),
    categories: getNames(filter, 'category'),
    data: getElements(filter, 'data').map(getAttributes),
  }));
}

/** Returns the sorted permissions that remain after `tools:node="remove"`. */
export function mergePermissions(manifests) {
  const declarations = manifests
    .flatMap(manifest => getElements(manifest, 'uses-permission'))
    .map(getAttributes);
  const removals = declarations.filter(({ node }) => node === 'remove');
  const permissions = new Set(declarations.map(({ name }) => name));
  removals.forEach(({ name }) => permissions.delete(name));
  return [...permissions].sort();
}
