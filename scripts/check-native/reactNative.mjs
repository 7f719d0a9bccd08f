import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { readText, runCommand } from './workspace.mjs';

const CLI_PATH = 'node_modules/react-native/cli.js';
const KOTLIN_MODULE_PATH = 'android/app/src/main/java/app/trigpoint/TrigpointModule.kt';
const IOS_MODULE_PATH = 'ios/Trigpoint/NativeModule/TrigpointModule.mm';
/** react-native.config.js gives the reason. */
const IOS_ONLY_PACKAGE = 'react-native-watch-connectivity';

/** Returns the text of the named files that React Native's codegen generates. */
function generateFiles(fileNames) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'trigpoint-codegen-'));
  try {
    runCommand('node', [CLI_PATH, 'codegen', '--platform', 'all', '--outputPath', outputDirectory]);
    const paths = readdirSync(outputDirectory, { recursive: true });
    return fileNames.map(fileName => {
      const path = paths.find(
        candidate => basename(candidate) === fileName && !candidate.includes('/jni/'),
      );
      if (path === undefined) {
        throw new Error(`Codegen did not generate ${fileName}`);
      }
      return readText(join(outputDirectory, path));
    });
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function findMissingDeclarations(path, declarations) {
  const collapseWhitespace = text => text.replace(/\s+/g, ' ');
  const source = collapseWhitespace(readText(path));
  return declarations
    .map(collapseWhitespace)
    .filter(declaration => !source.includes(declaration))
    .map(declaration => `${path} does not implement ${declaration}`);
}

export function checkCodegen() {
  const [javaSpec, objcSpec, providers] = generateFiles([
    'NativeTrigpointSpec.java',
    'TrigpointSpec.h',
    'RCTModuleProviders.mm',
  ]);
  const kotlinDeclarations = [...javaSpec.matchAll(/abstract \w+ (\w+)\(/g)].map(
    ([, name]) => `override fun ${name}(`,
  );
  const [objcProtocol] = objcSpec.match(/@protocol NativeTrigpointSpec[^@]+/);
  return [
    ...findMissingDeclarations(KOTLIN_MODULE_PATH, kotlinDeclarations),
    ...findMissingDeclarations(IOS_MODULE_PATH, objcProtocol.match(/^- [^;]+/gm)),
    ...(providers.includes('@"Trigpoint": @"TrigpointModule"')
      ? []
      : ['codegenConfig.ios in package.json does not register TrigpointModule']),
  ];
}

function hasPodspec(packageName) {
  return readdirSync(join('node_modules', packageName)).some(fileName =>
    fileName.endsWith('.podspec'),
  );
}

export function checkAutolinking() {
  const { dependencies } = JSON.parse(runCommand('node', [CLI_PATH, 'config']));
  const packageNames = Object.keys(JSON.parse(readText('package.json')).dependencies);
  return packageNames
    .filter(name => name !== 'react-native')
    .flatMap(name => {
      const expectedLinks = {
        ios: hasPodspec(name),
        android: existsSync(join('node_modules', name, 'android')) && name !== IOS_ONLY_PACKAGE,
      };
      return Object.entries(expectedLinks)
        .filter(
          ([platform, isExpected]) =>
            Boolean(dependencies[name]?.platforms[platform]) !== isExpected,
        )
        .map(
          ([platform, isExpected]) =>
            `${name} must ${isExpected ? '' : 'not '}be linked on ${platform}`,
        );
    });
}
