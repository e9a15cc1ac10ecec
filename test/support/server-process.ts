import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/**
 * The server in a process of its own, on a free loopback port unless the
 * settings name one. `entry` is Node's arguments, read from the project's root.
 * `logs` gathers every line that it prints.
 */
export async function startServerProcess(
  settings: Record<string, string | undefined>,
  entry = ['--import', 'tsx', 'server/src/main.ts'],
) {
  const child = spawn(process.execPath, entry, {
    env: { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  const logs: string[] = [];

  const port = await new Promise<number>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        logs.push(line);
        if (line.endsWith('"msg":"Listening"}')) resolve(JSON.parse(line).port);
      });
    }
    closed.then(
      ([code]) =>
        reject(
          new Error(`The server exited with ${code}:\n${logs.join('\n')}`),
        ),
      reject,
    );
  });

  /** Asks it to drain, and gives its exit code. */
  async function stop(): Promise<number | null> {
    child.kill('SIGTERM');
    const [code] = await closed;
    return code;
  }

  return { url: `http://127.0.0.1:${port}`, child, logs, stop };
}
