import { readConfig } from '../config';
import { closeDependencies, openDependencies, type Dependencies } from '../dependencies';

const LOCK_TIMEOUT_MS = 10_000;

/** Runs `command` on the databases that the environment selects, and closes them afterwards. */
export async function runCommand(
  command: (dependencies: Dependencies) => void | Promise<void>,
): Promise<void> {
  const dependencies = openDependencies(readConfig(process.env));
  // Unlike the server, a command has nothing else to do while another process writes.
  dependencies.catalogue.$client.pragma(`busy_timeout = ${LOCK_TIMEOUT_MS}`);
  try {
    await command(dependencies);
  } finally {
    closeDependencies(dependencies);
  }
}
