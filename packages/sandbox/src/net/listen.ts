import { once } from 'node:events';
import { connect, type AddressInfo, type Server } from 'node:net';

import getPort from 'get-port';

export const LOOPBACK = '127.0.0.1';

/** Starts a server and gives its port. Port 0 picks a free one. */
export async function listen(server: Server, port = 0, host = LOOPBACK): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${port} is taken; choose another with --port.`, { cause });
  }
  return (server.address() as AddressInfo).port;
}

/** For programs that cannot pick a port themselves. */
export const freePort = (): Promise<number> => getPort({ host: LOOPBACK });

export async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}
