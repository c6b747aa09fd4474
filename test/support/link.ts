import { EventEmitter, once } from 'node:events';
import { type AddressInfo, connect, createServer, type Server, type Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import type { Emulators } from '../../dev/backend/addresses';
import { backend } from './backend';

/** One device's own way to the emulators, which a test can break without the device being told. */
export async function openLink() {
  const { host, projectId } = backend;
  const servers: Server[] = [];
  const sockets = new Set<Socket>();
  const damaged = new Set<Socket>();
  let state: 'open' | 'stalled' | 'deaf' | 'cut' = 'open';
  let oneWayMs = 0;
  const traffic = new EventEmitter<{ received: [Buffer] }>();

  function relay(from: Socket, to: Socket, passes: () => boolean) {
    sockets.add(from);
    let inFlight = Promise.resolve();
    const deliver = (action: () => void) => {
      if (!passes() || damaged.has(to)) return void damaged.add(to);
      inFlight = Promise.all([inFlight, oneWayMs > 0 && delay(oneWayMs)]).then(action);
    };
    from.on('data', (bytes) => deliver(() => to.write(bytes)));
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      deliver(() => to.end());
    });
  }

  async function forward(port: number): Promise<number> {
    const server = createServer({ noDelay: true }, (device) => {
      if (state === 'cut') return void device.destroy();
      const emulator = connect({ host, port, noDelay: true });
      relay(device, emulator, () => state !== 'stalled');
      relay(emulator, device, () => state === 'open');
      emulator.on('data', (bytes) => traffic.emit('received', bytes));
    }).listen(0, host);
    servers.push(server);
    await once(server, 'listening');
    return (server.address() as AddressInfo).port;
  }

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  const emulators: Emulators = {
    host,
    projectId,
    authPort: await forward(backend.authPort),
    firestorePort: await forward(backend.firestorePort),
    functionsPort: await forward(backend.functionsPort),
  };
  return {
    emulators,
    traffic,
    setRoundTrip: (milliseconds: number) => void (oneWayMs = milliseconds / 2),
    /** Every connection fails at once. */
    cut,
    /** Connected, but nothing passes. */
    stall: () => void (state = 'stalled'),
    /** Requests land, and their answers are lost. */
    dropReplies: () => void (state = 'deaf'),
    restore() {
      state = 'open';
      for (const socket of damaged) socket.destroy();
      damaged.clear();
    },
    close() {
      cut();
      for (const server of servers) server.close();
    },
  };
}
