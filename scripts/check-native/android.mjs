import { basename, dirname, parse } from 'node:path';

import { listFiles, readText, runCommand } from './workspace.mjs';

const MODULES = ['android/app', 'android/wear'];
const REFERENCE_PATTERN = /(?:\bR\.|@)(array|color|drawable|mipmap|raw|string|style|xml)[./](\w+)/g;
const DEFINITION_PATTERN = /<(?:string-)?(array|color|string|style) name="(\w+)"/g;
const APPCOMPAT_PREFIX = 'abc_';

export function checkKotlinStyle() {
  try {
    runCommand('ktlint', ['--relative', ...listFiles('android/*.kt')]);
    return [];
  } catch (error) {
    if (error.code === 'ENOENT') {
      return ['ktlint is not on PATH; docs/phone-builds.md names the version'];
    }
    throw error;
  }
}

/** Returns the resources that a file in res/ defines, as `type/name`. */
function listDefinitions(path) {
  const [directoryType] = basename(dirname(path)).split('-');
  return directoryType === 'values'
    ? [...readText(path).matchAll(DEFINITION_PATTERN)].map(([, type, name]) => `${type}/${name}`)
    : [`${directoryType}/${parse(path).name}`];
}

export function checkAndroidResources() {
  return MODULES.flatMap(module => {
    const definitions = new Set(
      listFiles(`${module}/src/main/res`, 'android/shared/res').flatMap(listDefinitions),
    );
    return listFiles(`${module}/*.kt`, `${module}/*.xml`, 'android/shared/*.xml').flatMap(path =>
      [...readText(path).matchAll(REFERENCE_PATTERN)]
        .filter(
          ([, type, name]) =>
            !definitions.has(`${type}/${name}`) && !name.startsWith(APPCOMPAT_PREFIX),
        )
        .map(([reference]) => `${path}: ${reference} is not defined in ${module}`),
    );
  });
}
