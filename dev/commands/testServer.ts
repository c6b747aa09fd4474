import { testBackendEnvironment } from '../backend/testBackend';
import { runCommand } from '../process/command';
import { run } from '../process/tools';

runCommand(async (args) => {
  await run('jest', [...args, '--selectProjects', 'server'], { env: await testBackendEnvironment() });
});
