import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Starts `server` on 127.0.0.1 and returns its HTTP URL. Port 0 selects a free port. */
export async function listenOnLoopback(server: Server, port = 0): Promise<string> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
