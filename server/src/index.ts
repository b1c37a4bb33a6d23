import { createApp } from './app';
import { readConfig } from './config';
import { openDependencies } from './dependencies';
import { startServer } from './http/server';

async function main(): Promise<void> {
  const dependencies = openDependencies(readConfig(process.env));
  await startServer(createApp(dependencies), dependencies);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
