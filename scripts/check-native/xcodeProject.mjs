import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';

import { parse } from '@bacons/xcode/json';
import plist from 'plist';

import { listFiles, readText } from './workspace.mjs';

const PROJECT_PATH = 'ios/Trigpoint.xcodeproj/project.pbxproj';
const PATH_SETTINGS = ['CODE_SIGN_ENTITLEMENTS', 'INFOPLIST_FILE', 'SWIFT_OBJC_BRIDGING_HEADER'];
/** CocoaPods copies this font into the phone app. */
const POD_FONT = 'MaterialDesignIcons.ttf';

/** Returns `[id, path]` for each source file under a group. Products, SDK files and Pods are not in the repository. */
function listFileReferences(objects, id, parentPath) {
  const { children, path = '', sourceTree } = objects[id];
  if (sourceTree !== '<group>' || path === 'Pods') {
    return [];
  }
  const fullPath = join(parentPath, path);
  return children
    ? children.flatMap(childId => listFileReferences(objects, childId, fullPath))
    : [[id, fullPath]];
}

function readProject() {
  const { objects, rootObject } = parse(readText(PROJECT_PATH));
  const pathsById = new Map(listFileReferences(objects, objects[rootObject].mainGroup, 'ios'));
  const targets = objects[rootObject].targets.map(targetId => {
    const { name, buildPhases, buildConfigurationList } = objects[targetId];
    const listPhasePaths = phaseType =>
      buildPhases
        .filter(phaseId => objects[phaseId].isa === phaseType)
        .flatMap(phaseId => objects[phaseId].files)
        .map(buildFileId => pathsById.get(objects[buildFileId].fileRef));
    return {
      name,
      sourcePaths: listPhasePaths('PBXSourcesBuildPhase'),
      resourcePaths: listPhasePaths('PBXResourcesBuildPhase'),
      settings: objects[buildConfigurationList].buildConfigurations.map(
        id => objects[id].buildSettings,
      ),
    };
  });
  return { filePaths: [...pathsById.values()], targets };
}

function checkTarget({ name, resourcePaths, settings }) {
  const settingPaths = settings.flatMap(values => PATH_SETTINGS.flatMap(key => values[key] ?? []));
  const { UIAppFonts } = plist.parse(readText(join('ios', settings[0].INFOPLIST_FILE)));
  const bundledFonts = resourcePaths
    .map(path => basename(path))
    .filter(fileName => fileName.endsWith('.ttf'));
  return [
    ...settingPaths
      .filter(path => !existsSync(join('ios', path)))
      .map(path => `${name}: ${path} does not exist`),
    ...UIAppFonts.filter(font => font !== POD_FONT && !bundledFonts.includes(font)).map(
      font => `${name}: ${font} is in UIAppFonts but is not a resource`,
    ),
    ...bundledFonts
      .filter(font => !UIAppFonts.includes(font))
      .map(font => `${name}: ${font} is not in UIAppFonts`),
  ];
}

export function checkXcodeProject() {
  const { filePaths, targets } = readProject();
  return [
    ...filePaths
      .filter(path => !existsSync(path))
      .map(path => `${path} is in the project but does not exist`),
    ...listFiles('ios/*.swift', 'ios/*.mm')
      .filter(path => !targets.some(target => target.sourcePaths.includes(path)))
      .map(path => `${path} is in no target`),
    ...targets.flatMap(checkTarget),
  ];
}
