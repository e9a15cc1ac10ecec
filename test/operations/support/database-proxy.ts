import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A TCP proxy to `databaseUrl` that simulates an outage without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets: Socket[] = [];
  let isOutage = false;

  // It keeps listening during an outage, so that no other test is assigned its port.
  const proxy = createServer({ noDelay: true }, client => {
    if (isOutage) return void client.resetAndDestroy();
    const upstream = connect(target);
    sockets.push(client, upstream);
    pipeline(client, upstream, client, () => undefined);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.delete('host');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  function destroySockets() {
    for (const socket of sockets.splice(0)) socket.destroy();
  }

  return {
    url: url.href,
    startOutage() {
      isOutage = true;
      destroySockets();
    },
    endOutage() {
      isOutage = false;
    },
    stop() {
      proxy.close();
      destroySockets();
    },
  };
}
