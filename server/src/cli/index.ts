import { Command } from 'commander';

import { createBackupCommands } from './backupCommands';
import { createImportCommands } from './importCommands';
import { createTokenCommands } from './tokenCommands';
import { getStorageFailure } from '../db/storageFailure';

const program = new Command('npm run admin --').description(
  'Operator commands for the data in DATA_DIRECTORY',
);
for (const command of [
  ...createImportCommands(),
  ...createTokenCommands(),
  ...createBackupCommands(),
]) {
  program.addCommand(command);
}

program.parseAsync().catch((error: Error) => {
  console.error((getStorageFailure(error) ?? error).message);
  process.exitCode = 1;
});
