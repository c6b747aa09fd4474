import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { inCache } from '../paths';
import { onStop } from '../process/command';
import { choosePorts } from './ports';
import { startBackend } from './startBackend';

/** Starts an empty backend that shares nothing with any other, and writes its addresses to `file`. */
export async function startTestBackend(file: string, options: { logFile: string; watch: boolean }) {
  console.log(`Starting a test backend. Its log is ${options.logFile}`);
  const backend = await startBackend({
    ...options,
    projectId: `demo-test-${randomBytes(4).toString('hex')}`,
    ports: await choosePorts('random'),
  });
  await writeFile(file, JSON.stringify(backend, null, 2));
  onStop(() => rm(file, { force: true }));
}

async function runningOrNewBackend(): Promise<string> {
  const running = process.env.WAYHUDDLE_TEST_BACKEND;
  if (running) {
    if (existsSync(running)) return path.resolve(running);
    throw new Error(`WAYHUDDLE_TEST_BACKEND names ${running}, which is missing. Run "npm run test:backend".`);
  }
  const file = inCache(`test-backend-${process.pid}.json`);
  await startTestBackend(file, { logFile: inCache('test-run.log'), watch: false });
  return file;
}

/** The environment that leads tests to a backend: the running one that it already names, or a new one. */
export const testBackendEnvironment = async () => ({
  WAYHUDDLE_TEST_BACKEND: await runningOrNewBackend(),
  METADATA_SERVER_DETECTION: 'none',
});
