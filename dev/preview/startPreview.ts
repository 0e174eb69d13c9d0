import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import path from 'node:path';
import type {PreviewServer, ViteDevServer} from 'vite';
import {viteConfig, type Mode} from './viteConfig';

export type PreviewOptions = {
  serverUrl: string;
  /** 0 takes a free one. */
  port: number;
  /** Whether a saved file reloads the page. Tests turn it off. */
  followsEdits?: boolean;
};

/** `url` has the app beside its controls, and `${url}/phone.html` the app alone. */
export type Preview = {url: string; close(): Promise<void>};

const host = '127.0.0.1';

export async function startPreview({
  serverUrl,
  port,
  followsEdits = true,
}: PreviewOptions): Promise<Preview> {
  const vite = await import('vite');
  const server = await vite.createServer({
    ...viteConfig(serverUrl, createWorkFolder(), 'development'),
    server: {host, port, watch: followsEdits ? {} : null},
  });
  await server.listen();
  return previewOf(server);
}

/**
 * The app alone, bundled once: quicker when many fresh pages will each load it. Each page names its
 * server, as `phone.html?server=…`.
 */
export async function startBundledPreview(mode: Mode = 'development'): Promise<Preview> {
  const vite = await import('vite');
  const config = viteConfig('', createWorkFolder(), mode);
  await vite.build(config);
  return previewOf(await vite.preview({...config, preview: {host, port: 0}}));
}

function previewOf(server: ViteDevServer | PreviewServer): Preview {
  const address = server.resolvedUrls?.local[0];
  if (!address) throw new Error('The preview did not start listening.');
  return {url: new URL(address).origin, close: () => server.close()};
}

function createWorkFolder(): string {
  const parent = path.resolve('node_modules/.vite');
  mkdirSync(parent, {recursive: true});
  const folder = mkdtempSync(path.join(parent, 'preview-'));
  process.once('exit', () => rmSync(folder, {recursive: true, force: true}));
  return folder;
}
