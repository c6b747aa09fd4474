import { randomInt } from 'node:crypto';
import getPort from 'get-port';

const usualPorts = {
  auth: 9099,
  firestore: 8080,
  websocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  smtp: 1025,
  inbox: 1080,
};
export type Ports = typeof usualPorts;

export async function choosePorts(preference: 'usual' | 'random'): Promise<Ports> {
  const ports = { ...usualPorts };
  for (const name of Object.keys(ports) as (keyof Ports)[]) {
    // Below the range that the system hands to connections, which could take a port before its emulator does.
    ports[name] = await getPort({ port: preference === 'usual' ? ports[name] : randomInt(20_000, 32_000) });
  }
  return ports;
}
