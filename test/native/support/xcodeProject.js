import path from 'node:path';
import xcode from 'xcode';
import { resolvePath } from './projectFiles';

const { objects, rootObject } = xcode
  .project(resolvePath('ios/Tapsince.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;
const project = objects.PBXProject[rootObject];

export const APP_TARGET_ID = project.targets[0].value;

const appTarget = objects.PBXNativeTarget[APP_TARGET_ID];

function removeQuotes(value) {
  return String(value).replace(/^"|"$/g, '');
}

/** Returns `[fileReferenceId, filePath]` for each file at or under `id`. */
function listFileEntries(id, parentDirectory) {
  const node = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
  const nodePath = path.posix.join(
    parentDirectory,
    removeQuotes(node.path ?? ''),
  );
  return node.children
    ? node.children.flatMap(child => listFileEntries(child.value, nodePath))
    : [[id, nodePath]];
}

/** Returns the sorted paths, from the repository root, of a phase's files. */
export function getBuildPhasePaths(phaseType) {
  const pathsById = new Map(listFileEntries(project.mainGroup, 'ios'));
  const phase = appTarget.buildPhases
    .map(({ value }) => objects[phaseType][value])
    .find(Boolean);
  return phase.files
    .map(({ value }) => pathsById.get(objects.PBXBuildFile[value].fileRef))
    .sort();
}

export function getBuildSetting(configurationName, settingName) {
  const { buildConfigurations } =
    objects.XCConfigurationList[appTarget.buildConfigurationList];
  const { buildSettings } = buildConfigurations
    .map(({ value }) => objects.XCBuildConfiguration[value])
    .find(({ name }) => name === configurationName);
  return removeQuotes(buildSettings[settingName]);
}

export function getKnownRegions() {
  return project.knownRegions.map(removeQuotes);
}
