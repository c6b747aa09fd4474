import { rm } from 'node:fs/promises';
import express from 'express';
import { testBackendEnvironment } from '../backend/testBackend';
import { inRepository } from '../paths';
import { onStop, runCommand } from '../process/command';
import { expo } from '../process/expo';
import { listen } from '../process/listen';
import { prerequisite, run } from '../process/tools';

async function serveWebApp(): Promise<string> {
  const folder = inRepository('dev/app/dist', String(process.pid));
  onStop(() => rm(folder, { recursive: true, force: true }));
  await expo('dev/app', ['export', '--platform', 'web', '--output-dir', folder]);
  return listen(express().use(express.static(folder, { dotfiles: 'allow' })));
}

runCommand(async (args) => {
  const chromium = process.env.CHROMIUM_PATH ?? prerequisite('chromium');
  const [backend, appUrl] = await Promise.all([testBackendEnvironment(), serveWebApp()]);
  await run('playwright', ['test', ...args], {
    env: { ...backend, WAYHUDDLE_APP_URL: appUrl, CHROMIUM_PATH: chromium },
  });
});
