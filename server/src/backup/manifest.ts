import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

/** Written last, so a directory without it is an interrupted backup or no backup. */
const MANIFEST_FILE_NAME = 'backup.json';

const manifestSchema = z.object({
  createdAt: z.string(),
  version: z.string(),
  photoCount: z.int(),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

export function writeManifest(backupDirectory: string, manifest: BackupManifest): void {
  const path = join(backupDirectory, MANIFEST_FILE_NAME);
  writeFileSync(path, `${JSON.stringify(manifest)}\n`, { flush: true });
}

export function readManifest(backupDirectory: string): BackupManifest {
  const path = join(backupDirectory, MANIFEST_FILE_NAME);
  if (!existsSync(path)) {
    throw new Error(`${backupDirectory} is not a complete backup: it has no ${MANIFEST_FILE_NAME}`);
  }
  return manifestSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
}
