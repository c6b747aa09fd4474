import path from 'node:path';
import { parseArgs } from 'node:util';
import { startTestBackend } from '../backend/testBackend';
import { inCache } from '../paths';
import { runCommand, untilInterrupted } from '../process/command';

runCommand(async (args) => {
  const { values, positionals } = parseArgs({
    args,
    options: { watch: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const file = path.resolve(positionals[0] ?? inCache('test-backend.json'));
  await startTestBackend(file, { logFile: `${file}.log`, watch: values.watch });
  console.log(`Ready (process ${process.pid}). To use it:\n  export WAYHUDDLE_TEST_BACKEND=${file}`);
  await untilInterrupted();
});
