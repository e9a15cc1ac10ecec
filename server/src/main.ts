import { runCommand } from './core/command';
import { createLogger } from './core/logger';
import { startServer } from './server';
import { optionsFrom } from './server-options';

runCommand('Landau', async () => {
  const askedToStop = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  const logger = createLogger();
  const options = optionsFrom(process.env, logger);
  const server = await startServer(options);
  logger.info({ host: options.host, port: server.port }, 'Listening');

  await askedToStop;
  logger.info('Draining');
  await server.stop();
});
