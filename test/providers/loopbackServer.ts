import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo, Server, Socket } from 'node:net';

const closers: (() => void)[] = [];
afterEach(() => closers.splice(0).forEach((close) => close()));

/** Runs a server on a free loopback port until the test ends. */
export async function portOf(server: Server): Promise<number> {
  server.on('connection', (socket: Socket) => closers.push(() => socket.destroy()));
  closers.push(() => server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

type Answer = (response: ServerResponse) => void;

export const reply =
  (body: unknown, status = 200): Answer =>
  (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));

/** Gives the answers in turn, and keeps what it was asked. */
export async function serverAnswering(...answers: Answer[]) {
  const requests: { path: string; query: object; headers: IncomingHttpHeaders }[] = [];
  const server = createServer(({ url = '', headers }, response) => {
    const [path = '', search] = url.split('?');
    requests.push({ path, query: Object.fromEntries(new URLSearchParams(search)), headers });
    (answers.shift() ?? reply('One request too many', 500))(response);
  });
  return { url: `http://127.0.0.1:${await portOf(server)}`, requests };
}
