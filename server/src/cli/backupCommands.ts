import { Command } from 'commander';

import { createBackup } from '../backup/createBackup';
import { restoreData } from '../backup/restoreData';
import { readConfig } from '../config';

export function createBackupCommands(): Command[] {
  return [
    new Command('backup')
      .description('copy the databases and photos, also while the server runs')
      .argument('<directory>', 'an empty or new directory')
      .action((backupDirectory: string) => {
        const { dataDirectory } = readConfig(process.env);
        const { photoCount, missingPhotoCount } = createBackup(dataDirectory, backupDirectory);
        if (missingPhotoCount > 0) {
          console.error(`Photos whose files are missing in ${dataDirectory}: ${missingPhotoCount}`);
        }
        console.log(`Copied both databases and ${photoCount} photos to ${backupDirectory}`);
      }),
    new Command('restore')
      .description('bring a backup back, while the server is stopped')
      .argument('<directory>', 'a directory that `backup` wrote')
      .option('--overwrite', 'replace the data that DATA_DIRECTORY holds')
      .action((backupDirectory: string, options: { overwrite?: boolean }) => {
        const { dataDirectory } = readConfig(process.env);
        const { createdAt } = restoreData(backupDirectory, dataDirectory, options);
        console.log(`Restored the backup of ${createdAt} to ${dataDirectory}`);
      }),
  ];
}
