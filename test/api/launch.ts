import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Starts the API stand-in, sets TEST_API_URL, and resolves with the function that stops it. */
export async function launchTestApi(environment = {}) {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'samoola-test-api-'));
  const child = fork(join(__dirname, 'server.ts'), {
    cwd: join(__dirname, '..', '..'),
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      ...environment,
      PORT: '0',
      HOST: '127.0.0.1',
      DATA_DIRECTORY: dataDirectory,
      LOG_LEVEL: 'error',
      RATE_LIMIT_PER_MINUTE: '1000000',
    },
  });
  const exit = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exit]);
  if (!message?.port) throw new Error(`The API stand-in exited with code ${message}`);
  process.env.TEST_API_URL = `http://127.0.0.1:${message.port}`;

  return async () => {
    child.disconnect();
    await exit;
    rmSync(dataDirectory, { recursive: true });
  };
}
