// Runs the development stack. With --server-only it leaves out Metro and the preview.
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { FAKE_UPSTREAMS } from '../upstreams';
import { createUpstreamServer } from '../upstreams/server';
import { findPython, prepareServer, ROOT_DIRECTORY, SERVER_DIRECTORY } from './django';
import { API_HOST, createServerEnvironment, PORTS } from './environment';

const isServerOnly = process.argv.includes('--server-only');

async function checkPortIsFree(variableName: keyof typeof PORTS): Promise<void> {
  const port = PORTS[variableName];
  try {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  } catch {
    throw new Error(`Port ${port} is not available. Free it or set ${variableName}.`);
  }
}

function listServerCommands(python: string, env: NodeJS.ProcessEnv): ConcurrentlyCommandInput[] {
  const scheduleDirectory = mkdtempSync(path.join(tmpdir(), 'trigpoint-'));
  process.on('exit', () => rmSync(scheduleDirectory, { recursive: true, force: true }));
  const serveOptions = `--host ${API_HOST} --port ${PORTS.API_PORT}`;
  const celery = `"${python}" -m celery --app config --quiet`;
  const commands = {
    django: `"${python}" manage.py serve ${serveOptions} ${isServerOnly ? '' : '--reload'}`,
    worker: `${celery} worker --pool threads --concurrency 2 --without-mingle --without-gossip`,
    scheduler: `${celery} beat --schedule "${path.join(scheduleDirectory, 'schedule')}" --loglevel WARNING`,
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command,
    env,
    cwd: SERVER_DIRECTORY,
  }));
}

function listAppCommands(): ConcurrentlyCommandInput[] {
  return [
    {
      name: 'metro',
      command: `npx react-native start --port ${PORTS.METRO_PORT} --no-interactive`,
    },
    {
      name: 'preview',
      command: `npx vite --port ${PORTS.PREVIEW_PORT} --strictPort --clearScreen false`,
      env: { VITE_API_URL: `http://${API_HOST}:${PORTS.API_PORT}` },
    },
  ];
}

async function main(): Promise<void> {
  await checkPortIsFree('API_PORT');
  await checkPortIsFree('UPSTREAMS_PORT');
  if (!isServerOnly) {
    await checkPortIsFree('METRO_PORT');
    await checkPortIsFree('PREVIEW_PORT');
  }
  const python = findPython();
  const environment = createServerEnvironment(FAKE_UPSTREAMS);

  await once(
    createUpstreamServer(FAKE_UPSTREAMS).listen(PORTS.UPSTREAMS_PORT, '127.0.0.1'),
    'listening',
  );
  const setupCommands = FAKE_UPSTREAMS.flatMap(upstream => upstream.setupCommands ?? []);
  await prepareServer(python, environment, setupCommands);

  const commands = [
    ...listServerCommands(python, environment),
    ...(isServerOnly ? [] : listAppCommands()),
  ];
  const { result } = concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    killTimeout: 5_000,
    prefixColors: 'auto',
    padPrefix: true,
  });
  // Each command's exit code has been printed by now.
  await result.catch(() => process.exit(1));
  process.exit(0);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
