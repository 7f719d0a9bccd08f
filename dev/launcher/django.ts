import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Return the interpreter of the server's virtual environment. */
export function findPython(): string {
  const result = spawnSync(
    'poetry',
    ['run', 'python', '-c', 'import django, sys; print(sys.executable)'],
    { cwd: SERVER_DIRECTORY, encoding: 'utf8' },
  );
  if (result.error) {
    throw new Error('Poetry is not on PATH. Install it, then run "poetry -C server install".');
  }
  if (result.status !== 0) {
    throw new Error('The server\'s packages are missing. Run "poetry -C server install".');
  }
  return result.stdout.trim();
}

/**
 * Create and fill the database, then run `setupCommands`. On failure the script has printed the
 * cause, and the process exits.
 */
export async function prepareServer(
  python: string,
  environment: NodeJS.ProcessEnv,
  setupCommands: string[][],
): Promise<void> {
  const scriptPath = path.join(__dirname, 'prepare_server.py');
  const child = spawn(python, [scriptPath, JSON.stringify(setupCommands)], {
    cwd: SERVER_DIRECTORY,
    env: { ...environment, PYTHONPATH: SERVER_DIRECTORY },
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    process.exit(1);
  }
}
