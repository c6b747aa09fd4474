import { testBackendEnvironment } from '../backend/testBackend';
import { runCommand } from '../process/command';
import { run } from '../process/tools';

runCommand(async (args) => {
  // One file at a time: the emulator can fail anyone's write while another file's listeners close.
  await run('jest', [...args, '--runInBand', '--selectProjects', 'server'], {
    env: await testBackendEnvironment(),
  });
});
