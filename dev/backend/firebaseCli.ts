import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, copyFileSync, readFileSync, watchFile } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { inRepository } from '../paths';
import { fail, onStop } from '../process/command';
import { LOOPBACK } from '../process/listen';
import type { Ports } from './ports';

interface EmulatorOptions {
  folder: string;
  projectId: string;
  ports: Ports;
  logFile: string;
  watch: boolean;
  lan?: boolean;
  dataFolder?: string;
}

function configFor({ ports, lan }: EmulatorOptions) {
  const host = lan ? '0.0.0.0' : LOOPBACK;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Keeps the CLI from fetching its news, asking npm for versions, calling an editor or using a signed-in account. */
async function offlineEnvironment({ folder, ports }: EmulatorOptions) {
  const store = path.join(folder, 'configstore');
  await mkdir(store, { recursive: true });
  await writeFile(path.join(store, 'firebase-tools.json'), JSON.stringify({ motd: { fetched: Date.now() } }));
  return {
    XDG_CONFIG_HOME: folder,
    VSCODE_WEBHOOK_PORT: String(ports.hub),
    npm_config_offline: 'true',
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
  };
}

export async function startEmulators(options: EmulatorOptions): Promise<void> {
  const { folder, projectId, dataFolder, logFile, watch } = options;

  // A Firebase config can name only files under its own folder.
  const rules = inRepository('firestore.rules');
  const copyRules = () => copyFileSync(rules, path.join(folder, 'firestore.rules'));
  copyRules();
  if (watch) watchFile(rules, { interval: 300 }, (file) => file.isFile() && copyRules());
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(configFor(options)));
  await writeFile(logFile, '');

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', projectId];
  if (dataFolder) {
    await mkdir(dataFolder, { recursive: true });
    args.push('--import', dataFolder, '--export-on-exit');
  }
  // Detached, so that Ctrl-C reaches it only once: a second signal would cut its export short.
  const cli = spawn('firebase', args, {
    cwd: folder,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      ...(await offlineEnvironment(options)),
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    },
  });
  const exited = once(cli, 'exit');
  onStop(() => cli.kill('SIGINT') && exited);

  const failure = (what: string) => new Error(`${readFileSync(logFile, 'utf8').slice(-4000)}\n${what}`);
  cli.on('exit', () => fail(failure('The Firebase emulators stopped.')));
  await new Promise<void>((resolve, reject) => {
    for (const input of [cli.stdout, cli.stderr]) {
      createInterface({ input }).on('line', (line) => {
        appendFileSync(logFile, `${stripVTControlCharacters(line)}\n`);
        if (line.includes('Failed to load function')) reject(failure('The functions did not load.'));
        if (line.includes('All emulators ready')) resolve();
      });
    }
  });
}
