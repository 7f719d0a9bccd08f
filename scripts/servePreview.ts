import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type PreviewServer = { url: string; close(): Promise<void> };

/**
 * Bundles the preview and serves it. A page then loads several times faster than from the development server.
 * The bundle keeps React's warnings. Port 0 takes any free port.
 */
export async function servePreview(port = 0): Promise<PreviewServer> {
  process.env.NODE_ENV = 'development';
  const vite = await import('vite');
  const outDir = mkdtempSync(path.join(tmpdir(), 'trigpoint-preview-'));
  process.on('exit', () => rmSync(outDir, { recursive: true, force: true }));
  const config = {
    mode: 'development',
    logLevel: 'error',
    build: { outDir, minify: false, reportCompressedSize: false },
    preview: { host: '127.0.0.1', port },
  } as const;
  await vite.build(config);
  const server = await vite.preview(config);
  const { port: boundPort } = server.httpServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${boundPort}`, close: () => server.close() };
}
