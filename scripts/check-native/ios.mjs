import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import plist from 'plist';

import { listFiles, readText } from './workspace.mjs';
import { PLIST_PATHSPECS } from './xml.mjs';

registerDynamicLanguage({ swift });

/** The parser represents a missing token, such as a closing bracket, as an empty leaf and not as an ERROR node. */
function findSyntaxErrors(node) {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findSyntaxErrors);
}

export function checkSwiftSyntax() {
  return listFiles('ios/*.swift').flatMap(path =>
    findSyntaxErrors(parse('swift', readText(path)).root()).map(
      node => `${path}:${node.range().start.line + 1}: syntax error`,
    ),
  );
}

export function checkPlists() {
  return listFiles(...PLIST_PATHSPECS).flatMap(path => {
    try {
      plist.parse(readText(path));
      return [];
    } catch (error) {
      return [`${path}: ${error.message}`];
    }
  });
}
