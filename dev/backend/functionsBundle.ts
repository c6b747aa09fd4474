import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import external from '../../server/externals.json';
import { dependencies } from '../../server/package.json';
import { inRepository } from '../paths';
import { onStop } from '../process/command';

/** Makes `folder` a functions package that the emulator can load. */
export async function bundleFunctions(folder: string, settings: Record<string, string>, watch: boolean) {
  const manifest = { main: 'index.js', engines: { node: '20' }, dependencies };
  const envFile = Object.entries(settings).map(([name, value]) => `${name}=${JSON.stringify(value)}\n`);
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'package.json'), JSON.stringify(manifest));
  await writeFile(path.join(folder, '.env.local'), envFile.join(''), { mode: 0o600 });

  const bundler = await context({
    entryPoints: [inRepository('dev/functions/index.ts')],
    outdir: folder,
    bundle: true,
    platform: 'node',
    external,
    // The CLI does not pass this to the process that discovers the functions.
    banner: { js: "'use strict';\nprocess.env.METADATA_SERVER_DETECTION = 'none';" },
  });
  onStop(() => bundler.dispose());
  await bundler.rebuild();
  if (watch) await bundler.watch();
}
