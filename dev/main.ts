import { startBackend } from './services/backend';
import { giveUp } from './services/give-up';
import { postgresAdvice } from './services/postgres';
import { freePort, startWorkbench } from './workbench';

async function claimPort(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] || usual);
  return (
    (await freePort(port)) ??
    giveUp(
      `Port ${port} is busy. Stop what is using it, or set ${setting} to another port.`,
    )
  );
}

const advice = await postgresAdvice();
if (advice) giveUp(advice);
const apiPort = await claimPort('PORT', 4000);
const pagesPort = await claimPort('PAGES_PORT', 5173);

const backend = await startBackend('landau_dev', {
  settings: { PORT: String(apiPort) },
});
const { url } = await startWorkbench(backend, pagesPort, 'live');
console.log(`Landau is running at ${url}`);
