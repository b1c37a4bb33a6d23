import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

const SERVER_DIRECTORY = join(__dirname, '..', '..');

/** Starts an entry point of `server/src`. `maxFileBlocks` limits each file, like a full disk. */
export function spawnEntry(entryPath, args, { dataDirectory, maxFileBlocks = 'unlimited' }) {
  const nodeArgs = [process.execPath, '--import', 'tsx', join('src', entryPath), ...args];
  return spawn('sh', ['-c', `ulimit -f ${maxFileBlocks} && exec "$@"`, 'sh', ...nodeArgs], {
    cwd: SERVER_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      DATA_DIRECTORY: dataDirectory,
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '1000000',
    },
  });
}

/** Runs `npm run admin -- <args>` on the data directory of `server`. */
export async function runAdmin({ dependencies }, args, options) {
  const child = spawnEntry('cli/index.ts', args, { ...dependencies.config, ...options });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode, lastLine: stdout.trim().split('\n').at(-1) };
}
