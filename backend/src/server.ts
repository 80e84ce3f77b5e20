import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from './app';
import type { Dependencies } from './dependencies';

const IDLE_CONNECTION_POLL_MS = 100;

async function stopServer(server: Server, { database, logger }: Dependencies): Promise<void> {
  server.close();
  logger.info('shutdown.started');
  // close() ends only the connections that are idle now. The others become idle as their requests finish.
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  await once(server, 'close');
  clearInterval(timer);
  await database.destroy();
  logger.info('server.stopped');
}

/** Returns the port. On SIGTERM or SIGINT, the process exits once the requests in progress have finished. */
export async function startServer(dependencies: Dependencies): Promise<number> {
  const { config, logger } = dependencies;
  const server = createApp(dependencies).listen(config.port, config.host);
  await once(server, 'listening');

  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  void stopSignal.then(() => stopServer(server, dependencies));

  const { port } = server.address() as AddressInfo;
  logger.info({ host: config.host, port }, 'server.started');
  return port;
}
