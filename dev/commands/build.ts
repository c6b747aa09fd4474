import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inRepository } from '../paths';
import { onStop, runCommand } from '../process/command';
import { expo } from '../process/expo';
import { run } from '../process/tools';

/** `sources` are paths from the repository's root. Finding the entry among them shows that they were read rightly. */
function checkSources(bundle: string, entry: string, sources: string[]): void {
  if (!sources.includes(entry)) throw new Error(`${bundle} does not hold ${entry}.`);
  const strays = sources.filter((source) => /^(dev|test)\/|\.test\.tsx?$/.test(source));
  if (strays.length > 0) throw new Error(`${bundle} holds development code:\n${strays.join('\n')}`);
  console.log(`${bundle}: ${sources.length} sources, none from dev/ or test/`);
}

async function buildServer(): Promise<void> {
  await run('npm', ['run', 'build', '--workspace', 'server']);
  // esbuild heads each module with its path.
  const code = await readFile(inRepository('server/dist/index.js'), 'utf8');
  const sources = code.match(/(?<=^\/\/ )\S+\.\w+$/gm) ?? [];
  checkSources(
    'The server bundle',
    'server/src/index.ts',
    [...new Set(sources)].map((source) => path.posix.join('server', source)),
  );
}

async function buildApp(): Promise<void> {
  // An empty Metro cache, because a used one keeps the settings that an earlier build inlined.
  const cache = await mkdtemp(path.join(tmpdir(), 'wayhuddle-build-'));
  onStop(() => rm(cache, { recursive: true, force: true }));
  const args = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  await expo('app', args, { TMPDIR: cache });

  for (const platform of ['ios', 'android']) {
    const folder = inRepository('app/dist/_expo/static/js', platform);
    const sources: string[] = [];
    for (const file of (await readdir(folder)).filter((name) => name.endsWith('.map'))) {
      const map = JSON.parse(await readFile(path.join(folder, file), 'utf8')) as { sources: string[] };
      sources.push(...map.sources.map((source) => source.replace(/^\//, '')));
    }
    checkSources(`The ${platform} bundle`, 'app/index.ts', sources);
  }
}

runCommand(async () => {
  await buildServer();
  await buildApp();
});
