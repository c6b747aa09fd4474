import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { callInputs } from '@wayhuddle/domain';
import { inCache } from '../paths';
import { onStop } from '../process/command';
import { listen, LOOPBACK } from '../process/listen';
import { prerequisite } from '../process/tools';
import { osrmStandIn } from '../stand-ins/osrm';
import { photonStandIn } from '../stand-ins/photon';
import { type Backend, functionUrl } from './addresses';
import { startEmulators } from './firebaseCli';
import { bundleFunctions } from './functionsBundle';
import { type Mail, startInbox } from './inbox';
import type { Ports } from './ports';

interface BackendOptions {
  projectId: string;
  ports: Ports;
  /** Takes the output of the emulators and the functions. */
  logFile: string;
  /** Reloads the functions and the rules when their source changes. */
  watch: boolean;
  /** Opens the emulators to the local network. */
  lan?: boolean;
  /** Keeps the data from one run to the next. */
  dataFolder?: string;
  /** Server settings that add to the stand-ins' addresses, or replace them. */
  settings?: Record<string, string>;
  onMail?: (mail: Mail) => void;
}

/** Starts all that the app talks to. It stops when the command does. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { projectId, ports } = options;
  prerequisite('java');
  prerequisite('firebase');

  await mkdir(inCache(), { recursive: true });
  const folder = await mkdtemp(inCache('backend-'));
  onStop(() => rm(folder, { recursive: true, force: true }));

  const backend: Backend = {
    host: LOOPBACK,
    projectId,
    authPort: ports.auth,
    firestorePort: ports.firestore,
    functionsPort: ports.functions,
    inboxUrl: await startInbox(path.join(folder, 'mail'), ports, options.onMail),
    photonUrl: await listen(photonStandIn()),
    osrmUrl: await listen(osrmStandIn('car')),
  };
  const settings = {
    SMTP_HOST: LOOPBACK,
    SMTP_PORT: String(ports.smtp),
    SMTP_FROM: 'Wayhuddle <hello@wayhuddle.test>',
    REPORTS_EMAIL: 'reports@wayhuddle.test',
    PHOTON_URL: backend.photonUrl,
    OSRM_CAR_URL: backend.osrmUrl,
    ...options.settings,
  };
  await bundleFunctions(path.join(folder, 'functions'), settings, options.watch);
  await startEmulators({ ...options, folder });
  await warmFunctions(backend);
  return backend;
}

/** A function's first call takes seconds. An empty one, which it refuses, gets that out of the way. */
async function warmFunctions(backend: Backend): Promise<void> {
  const names = Object.keys(callInputs).values();
  const warmRest = async () => {
    for (const name of names) {
      const reply = await fetch(functionUrl(backend, name), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: null }),
      });
      await reply.arrayBuffer();
    }
  };
  await Promise.all([warmRest(), warmRest(), warmRest()]);
}
