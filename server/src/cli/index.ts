import { Command } from 'commander';

import { createImportCommand } from './importCommand';
import { createTokenCommands } from './tokenCommands';

const program = new Command('npm run admin --').description(
  'Operator commands for the data in DATA_DIRECTORY',
);
for (const command of [createImportCommand(), ...createTokenCommands()]) {
  program.addCommand(command);
}

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
