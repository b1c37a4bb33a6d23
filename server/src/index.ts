import { createApp } from './app';
import { readConfig } from './config';
import { openDependencies } from './dependencies';
import { startServer } from './http/server';
import { startGuestDataCleanup } from './sessions/cleanup';

async function main(): Promise<void> {
  const dependencies = openDependencies(readConfig(process.env));
  await startGuestDataCleanup(dependencies);
  await startServer(createApp(dependencies), dependencies);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
