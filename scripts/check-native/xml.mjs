import { XMLValidator } from 'fast-xml-parser';

import { listFiles, readText } from './workspace.mjs';

export const PLIST_PATHSPECS = ['ios/*.plist', 'ios/*.entitlements', 'ios/*.xcprivacy'];

export function checkXmlSyntax() {
  return listFiles('android/*.xml', 'ios/*.xcscheme', ...PLIST_PATHSPECS).flatMap(path => {
    const { err: error } = XMLValidator.validate(readText(path));
    return error ? [`${path}:${error.line}: ${error.msg}`] : [];
  });
}
