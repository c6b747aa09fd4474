import { runCommand } from '../process/command';
import { run } from '../process/tools';
import { browserEnvironment } from '../process/webApp';

runCommand(async (args) => run('playwright', ['test', ...args], { env: await browserEnvironment() }));
