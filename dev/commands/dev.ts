import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import getPort, { portNumbers } from 'get-port';
import type { Backend } from '../backend/addresses';
import { codeIn, type Mail } from '../backend/inbox';
import { choosePorts } from '../backend/ports';
import { startBackend } from '../backend/startBackend';
import { inCache } from '../paths';
import { onStop, runCommand } from '../process/command';
import { expo } from '../process/expo';
import { listen } from '../process/listen';
import { logins } from '../sample/logins';
import { seedSample } from '../sample/seedSample';
import { connectAdmin } from '../seed/admin';
import { createSeeder } from '../seed/seeder';
import { osrmStandIn } from '../stand-ins/osrm';

const dataFolder = inCache('dev-data');
const logFile = inCache('dev.log');

/** Real servers that the environment names replace the stand-ins. */
async function serverSettings(): Promise<Record<string, string>> {
  const settings: Record<string, string> = {};
  if (!process.env.OSRM_CAR_URL) settings.OSRM_FOOT_URL = await listen(osrmStandIn('foot'));
  for (const [name, value] of Object.entries(process.env)) {
    if (value && /^(SMTP|PHOTON|OSRM|REPORTS)_/.test(name)) settings[name] = value;
  }
  return settings;
}

/** Importing the saved accounts revokes their tokens, which would sign everyone out at each restart. */
async function keepSignedIn({ host, authPort, projectId }: Backend, userId: string): Promise<void> {
  await fetch(
    `http://${host}:${authPort}/identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts:update`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ localId: userId, validSince: '0' }),
    },
  );
}

function printMail(mail: Mail): void {
  const code = codeIn(mail);
  const to = mail.to.map(({ address }) => address).join(', ');
  console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${mail.subject}`);
}

const welcome = (backend: Backend, appPort: number) => `
Wayhuddle is running. Ctrl-C stops it and keeps the data.

  App          http://localhost:${appPort}  (the first load takes a minute or two)
  Inbox        ${backend.inboxUrl}
  Emulators    Auth :${backend.authPort}, Firestore :${backend.firestorePort}, Functions :${backend.functionsPort}
  Server log   ${logFile}
  Test logins  ${Object.values(logins)
    .map(({ email }) => email)
    .join(', ')}

Sign-in codes appear here and in the inbox. To be a second person, open a private window.
"npm run dev -- --lan" lets a phone connect; "-- --reset" starts over with a fresh sample.
`;

runCommand(async (args) => {
  const { lan, reset } = parseArgs({
    args,
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
  }).values;
  if (reset) await rm(dataFolder, { recursive: true, force: true });

  console.log('Starting the emulators…');
  const backend = await startBackend({
    projectId: 'demo-wayhuddle',
    ports: await choosePorts('usual'),
    settings: await serverSettings(),
    watch: true,
    onMail: printMail,
    lan,
    dataFolder,
    logFile,
  });
  onStop(() => console.log('\nSaving the data…'));

  const admin = connectAdmin(backend);
  const { users } = await admin.auth.listUsers();
  if (users.length === 0) await seedSample(createSeeder(admin));
  await Promise.all(users.map(({ uid }) => keepSignedIn(backend, uid)));

  const appPort = await getPort({ port: portNumbers(8081, 8099) });
  console.log(welcome(backend, appPort));
  await expo('dev/app', ['start', lan ? '--lan' : '--localhost', '--port', String(appPort)], {
    EXPO_PUBLIC_EMULATORS: JSON.stringify(backend),
  });
});
