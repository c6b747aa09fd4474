import { once } from 'node:events';
import { connect, createServer } from 'node:http2';
import type { AddressInfo, Socket } from 'node:net';
import { PassThrough } from 'node:stream';
import { backend } from '../support/backend';
import { openLink } from '../support/link';
import { guardStream } from './guardStream';

const UNAVAILABLE = { 'grpc-status': '14' };

// A listeners' stream that closes during a write makes the emulator fail that write, whoever made it, and leave
// other listeners untold. So those streams stay open at the emulator's end until all the tests of a file are done.
const emulator = connect(`http://${backend.host}:${backend.firestorePort}`);
afterAll(() => emulator.destroy());

/** A link that also breaks Firestore's listeners, which speak gRPC under Node. */
export async function openGrpcLink() {
  const link = await openLink();
  const calls = new Set<() => void>();
  let state: 'restore' | 'stall' | 'dropReplies' | 'cut' = 'restore';

  const proxy = createServer((request, response) => {
    const upstream = state === 'cut' || state === 'stall' ? undefined : emulator.request(request.headers);
    const notices = new PassThrough().on('data', (bytes) => calls.has(onSwitch) && response.write(bytes));

    function finish(headers: object) {
      if (!calls.delete(onSwitch)) return;
      response.addTrailers(
        Object.fromEntries(Object.entries(headers).filter(([name]) => /^grpc-/.test(name))),
      );
      response.end();
    }
    /** A listener falls silent until the link is restored. One that never got through fails. */
    function onSwitch() {
      if (upstream) notices[state === 'restore' ? 'resume' : 'pause']();
      else if (state === 'cut' || state === 'restore') finish(UNAVAILABLE);
    }

    const relay = guardStream(
      (bytes) => notices.write(bytes),
      () => finish(UNAVAILABLE),
    );

    response.writeHead(200, { 'content-type': 'application/grpc' });
    response.on('close', () => finish(UNAVAILABLE));
    request.on('data', (bytes) => upstream?.write(bytes));
    request.on('end', () => finish(UNAVAILABLE));
    upstream?.on('response', (headers) => 'grpc-status' in headers && finish(headers));
    upstream?.on('data', (bytes) => calls.has(onSwitch) && relay(bytes));
    upstream?.on('trailers', finish);
    upstream?.on('error', () => finish(UNAVAILABLE));
    calls.add(onSwitch);
    onSwitch();
  });
  const sockets: Socket[] = [];
  proxy.on('connection', (socket) => sockets.push(socket));
  await once(proxy.listen(0, backend.host), 'listening');

  const switchTo = (next: typeof state) => () => {
    state = next;
    link[next]();
    calls.forEach((onSwitch) => onSwitch());
  };
  return {
    emulators: link.emulators,
    listenersPort: (proxy.address() as AddressInfo).port,
    cut: switchTo('cut'),
    stall: switchTo('stall'),
    dropReplies: switchTo('dropReplies'),
    restore: switchTo('restore'),
    close() {
      switchTo('cut')();
      link.close();
      proxy.close();
      // The SDK can leave one open, which would keep Jest from ending.
      for (const socket of sockets) socket.destroy();
    },
  };
}
