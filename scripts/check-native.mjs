// Checks what can be checked in android/ and ios/ without an SDK. None of it type-checks or compiles native code.
import { checkAndroidResources, checkKotlinStyle } from './check-native/android.mjs';
import { checkPlists, checkSwiftSyntax } from './check-native/ios.mjs';
import { checkAutolinking, checkCodegen } from './check-native/reactNative.mjs';
import { checkXcodeProject } from './check-native/xcodeProject.mjs';
import { checkXmlSyntax } from './check-native/xml.mjs';

/** Each check returns a list of problems, or throws. */
const CHECKS = {
  'Kotlin syntax and style': checkKotlinStyle,
  'Swift syntax': checkSwiftSyntax,
  'XML syntax': checkXmlSyntax,
  'Property lists': checkPlists,
  'Android resources': checkAndroidResources,
  'Xcode project': checkXcodeProject,
  'TurboModule codegen': checkCodegen,
  Autolinking: checkAutolinking,
};

function runCheck(check) {
  try {
    return check();
  } catch (error) {
    return [[error.message, error.stdout].filter(Boolean).join('\n')];
  }
}

for (const [name, check] of Object.entries(CHECKS)) {
  const problems = runCheck(check);
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  problems.forEach(problem => console.log(`     ${problem}`));
  if (problems.length > 0) {
    process.exitCode = 1;
  }
}
