type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let stopping = false;

/** Cleanups run newest first when the command ends, fails or is interrupted. */
export const onStop = (cleanup: Cleanup): void => void cleanups.push(cleanup);

async function stop(exitCode: number): Promise<void> {
  if (stopping) return;
  stopping = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await Promise.resolve().then(cleanup).catch(console.error);
  }
  process.exit(exitCode);
}

export function fail(error: unknown): void {
  if (!stopping) console.error(`\n${error instanceof Error ? error.message : String(error)}`);
  void stop(1);
}

export function runCommand(main: (args: string[]) => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop(130));
  // Covers a closed terminal or pipe too, which would otherwise leave the emulators running.
  process.on('uncaughtException', fail);
  main(process.argv.slice(2)).then(() => stop(0), fail);
}

export const untilInterrupted = (): Promise<never> => new Promise(() => {});
