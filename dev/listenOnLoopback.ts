import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getLoopbackUrl, LOOPBACK_HOST } from './settings';

export type LoopbackServer = {
  port: number;
  url: string;
  close: () => Promise<void>;
};

/** A `requestedPort` of 0 selects any free port. */
export async function listenOnLoopback(
  server: Server,
  requestedPort: number,
): Promise<LoopbackServer> {
  await once(server.listen(requestedPort, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: getLoopbackUrl(port),
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
