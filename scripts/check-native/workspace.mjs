// Paths are relative to the repository root, which is the working directory of an npm script.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

/** Returns the standard output, and throws when the exit status is not 0. */
export function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, { encoding: 'utf8', stdio: 'pipe' });
}

export function readText(path) {
  return readFileSync(path, 'utf8');
}

/** Lists the files that match Git pathspecs. Ignored files, such as Pods and build output, are left out. */
export function listFiles(...pathspecs) {
  const output = runCommand('git', [
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    '--',
    ...pathspecs,
  ]);
  const paths = output.split('\n').filter(existsSync);
  if (paths.length === 0) {
    throw new Error(`No file matches ${pathspecs.join(', ')}`);
  }
  return paths;
}
