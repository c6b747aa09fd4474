import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Server, type Socket } from 'node:net';
import type { Emulators } from '../../dev/backend/addresses';
import { backend } from './backend';

/** One device's own way to the emulators, which a test can break without the device being told. */
export async function openLink() {
  const { host, projectId } = backend;
  const servers: Server[] = [];
  const sockets = new Set<Socket>();
  const damaged = new Set<Socket>();
  let state: 'open' | 'stalled' | 'deaf' | 'cut' = 'open';

  function relay(from: Socket, to: Socket, passes: () => boolean) {
    sockets.add(from);
    const deliver = (action: () => void) => (passes() && !damaged.has(to) ? action() : damaged.add(to));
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
