import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Serves on a free loopback port for as long as the process lives, and returns the address. */
export async function listen(handler: RequestListener): Promise<string> {
  const server = createServer(handler).listen(0, LOOPBACK);
  await once(server, 'listening');
  return `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}
