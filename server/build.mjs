// Writes dist/, which deploys on its own: the cloud cannot install a workspace, so the domain is bundled in.
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const inServer = (path) => join(import.meta.dirname, path);
const readJson = async (path) => JSON.parse(await readFile(inServer(path), 'utf8'));
const { version, dependencies } = await readJson('package.json');
const external = await readJson('externals.json');

await rm(inServer('dist'), { recursive: true, force: true });
await build({
  entryPoints: [inServer('src/index.ts')],
  outfile: inServer('dist/index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external,
  logLevel: 'info',
});

const manifest = {
  name: 'wayhuddle-functions',
  version,
  private: true,
  main: 'index.js',
  engines: { node: '24' },
  dependencies: Object.fromEntries(external.map((name) => [name, dependencies[name]])),
};
await writeFile(inServer('dist/package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
