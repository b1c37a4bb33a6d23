import { Command } from 'commander';

import { runCommand } from './runCommand';
import { createStoreToken, revokeStoreTokens } from '../stores/storeTokens';

export function createTokenCommands(): Command[] {
  return [
    new Command('create-store-token')
      .description('print a new API token for a store')
      .argument('<storeId>')
      .action((storeId: string) =>
        runCommand((dependencies) => {
          const token = createStoreToken(dependencies, storeId);
          console.log(`New token of store ${storeId}. It cannot be shown again:\n${token}`);
        }),
      ),
    new Command('revoke-store-token')
      .description('revoke every API token of a store')
      .argument('<storeId>')
      .action((storeId: string) =>
        runCommand((dependencies) => {
          console.log(`Revoked tokens: ${revokeStoreTokens(dependencies, storeId)}`);
        }),
      ),
  ];
}
