import { once } from 'node:events';
import { connect, createServer } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { backend } from '../support/backend';
import { openLink } from '../support/link';

const UNAVAILABLE = { 'grpc-status': '14' };

/**
 * A link that breaks Firestore call by call, since under Node the SDK speaks gRPC. Cutting its socket instead
 * can make the emulator fail other tests' writes while it tears the listeners down.
 */
export async function openGrpcLink() {
  const link = await openLink();
  const emulator = connect(`http://${backend.host}:${backend.firestorePort}`);
  const calls = new Set<{ isDamaged: boolean; fail(): void }>();
  let state: 'restore' | 'stall' | 'dropReplies' | 'cut' = 'restore';

  const proxy = createServer((request, response) => {
    response.writeHead(200, { 'content-type': 'application/grpc' });
    const answer = (trailers: object) => {
      response.addTrailers(
        Object.fromEntries(Object.entries(trailers).filter(([name]) => /^grpc-/.test(name))),
      );
      response.end();
    };
    if (state === 'cut') return answer(UNAVAILABLE);

    const upstream = state === 'stall' ? undefined : emulator.request(request.headers);
    const finish = (trailers: object) => calls.delete(call) && answer(trailers);
    const call = { isDamaged: !upstream, fail: () => finish(UNAVAILABLE) };
    const passes = (isOpen: boolean) => !(call.isDamaged ||= !isOpen) && calls.has(call);
    const hangUp = () => upstream?.writableEnded || upstream?.end();
    calls.add(call);

    request.on('data', (bytes) => calls.has(call) && state !== 'stall' && upstream?.write(bytes));
    request.on('end', hangUp);
    response.on('close', () => (calls.delete(call), hangUp()));
    upstream?.on(
      'response',
      (headers) => 'grpc-status' in headers && passes(state === 'restore') && finish(headers),
    );
    upstream?.on('data', (bytes) => passes(state === 'restore') && response.write(bytes));
    upstream?.on('trailers', (trailers) => passes(state === 'restore') && finish(trailers));
    upstream?.on('error', call.fail);
  });
  await once(proxy.listen(0, backend.host), 'listening');

  const switchTo = (next: typeof state) => () => {
    const wasStalled = state === 'stall';
    state = next;
    link[next]();
    for (const call of calls) {
      if (next === 'cut' || (next === 'restore' && (wasStalled || call.isDamaged))) call.fail();
    }
  };
  return {
    emulators: { ...link.emulators, firestorePort: (proxy.address() as AddressInfo).port },
    cut: switchTo('cut'),
    stall: switchTo('stall'),
    dropReplies: switchTo('dropReplies'),
    restore: switchTo('restore'),
    close() {
      switchTo('cut')();
      link.close();
      proxy.close();
      emulator.close();
    },
  };
}
