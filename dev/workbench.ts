import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer as createSocket, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, createServer, preview, type CommonServerOptions } from 'vite';
import { deskRoutes } from './desk/desk.routes';
import type { Backend } from './services/backend';
import { serveOnLoopback, type LocalService } from './services/loopback';

const configFile = fileURLToPath(new URL('vite.config.ts', import.meta.url));

type Stop = () => Promise<void>;

const PAGE_SERVERS = {
  /** From source, reloading on each edit. */
  async live(server: CommonServerOptions): Promise<Stop> {
    const vite = await (await createServer({ configFile, server })).listen();
    return () => vite.close();
  },
  /** As a production build, for tests and timings. */
  async built(server: CommonServerOptions): Promise<Stop> {
    const outDir = await mkdtemp(join(tmpdir(), 'landau-pages-'));
    await build({ configFile, build: { outDir } });
    const vite = await preview({
      configFile,
      build: { outDir },
      preview: server,
    });
    return () => vite.close().then(() => rm(outDir, { recursive: true }));
  },
};

/** Gives the port if it is free, any free port for 0, and otherwise null. */
export async function freePort(port: number): Promise<number | null> {
  const socket = createSocket().listen(port, '127.0.0.1');
  try {
    await once(socket, 'listening');
    return (socket.address() as AddressInfo).port;
  } catch {
    return null;
  } finally {
    socket.close();
  }
}

/** Serves the phone and the desk in front of a backend, with the sample company in it. */
export async function startWorkbench(
  backend: Backend,
  port: number,
  pages: keyof typeof PAGE_SERVERS,
): Promise<LocalService> {
  const url = `http://127.0.0.1:${port}`;
  const desk = await serveOnLoopback(await deskRoutes(backend, url));
  const proxy = Object.fromEntries(
    Object.entries({
      '/api/': backend,
      '/desk-api/': desk,
      '/roads/': backend.roads,
    }).map(([prefix, service]) => [
      prefix,
      {
        target: service.url,
        rewrite: (path: string) => path.replace(prefix, '/'),
      },
    ]),
  );
  const stopPages = await PAGE_SERVERS[pages]({
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy,
  });
  return { url, stop: () => stopPages().then(desk.stop) };
}
