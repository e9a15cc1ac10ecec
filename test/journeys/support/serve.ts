import { once } from 'node:events';
import { freePort, startWorkbench } from '../../../dev/workbench';
import { startTestBackend } from '../../support/test-backend';

const interrupted = once(process, 'SIGINT');
const backend = await startTestBackend();
try {
  const pages = await startWorkbench(backend, (await freePort(0))!, 'built');
  const addresses = {
    pagesUrl: pages.url,
    url: backend.url,
    databaseUrl: backend.settings.DATABASE_URL,
  };
  console.log(`Serving ${JSON.stringify(addresses)}`);
  await interrupted;
  await pages.stop();
} finally {
  await backend.stop();
}
