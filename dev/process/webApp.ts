import { rm } from 'node:fs/promises';
import express from 'express';
import { testBackendEnvironment } from '../backend/testBackend';
import { inRepository } from '../paths';
import { onStop } from './command';
import { expo } from './expo';
import { listen } from './listen';
import { chromiumPath } from './tools';

async function serveWebApp(): Promise<string> {
  const folder = inRepository('dev/app/dist', String(process.pid));
  onStop(() => rm(folder, { recursive: true, force: true }));
  await expo('dev/app', ['export', '--platform', 'web', '--output-dir', folder]);
  return listen(express().use(express.static(folder, { dotfiles: 'allow' })));
}

/** Serves the web build beside a test backend, and gives the environment that leads a browser to both. */
export async function browserEnvironment(): Promise<Record<string, string>> {
  const chromium = chromiumPath();
  const [backend, appUrl] = await Promise.all([testBackendEnvironment(), serveWebApp()]);
  return { ...backend, WAYHUDDLE_APP_URL: appUrl, CHROMIUM_PATH: chromium };
}
