import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { inRepository } from '../paths';
import { onStop } from './command';

const prerequisites = {
  java: 'Java 17 or newer, which runs the Firestore emulator',
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
  chromium: 'Chromium, or set CHROMIUM_PATH to a Chromium or Chrome program',
};

/** The path of a program that npm does not install. */
export function prerequisite(name: keyof typeof prerequisites): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found = folders.map((folder) => path.join(folder, name)).find(existsSync);
  if (!found) throw new Error(`"${name}" is not on the PATH. Install ${prerequisites[name]}.`);
  return found;
}

export const chromiumPath = (): string => process.env.CHROMIUM_PATH ?? prerequisite('chromium');

interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs a tool on this terminal to its end, and rejects if it fails. */
export async function run(tool: string, args: string[], { cwd = '.', env }: RunOptions = {}): Promise<void> {
  const child = spawn(tool, args, {
    cwd: inRepository(cwd),
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const exited = once(child, 'exit');
  onStop(() => child.kill('SIGINT') && exited);
  await exited;
  if (child.exitCode !== 0) throw new Error(`${tool} failed (${child.exitCode ?? child.signalCode}).`);
}
