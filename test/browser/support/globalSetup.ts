import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT } from '../../../dev/expoEnvironment';
import { launchTestApi } from '../../api/launch';

const PREVIEW_PROJECT_DIRECTORY = join(__dirname, '../../../dev/preview');

function exportPreview() {
  const parentDirectory = join(PREVIEW_PROJECT_DIRECTORY, 'dist');
  mkdirSync(parentDirectory, { recursive: true });
  const outputDirectory = mkdtempSync(join(parentDirectory, 'test-'));
  const options = ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: PREVIEW_PROJECT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
  });
  return outputDirectory;
}

export default async function startPreview() {
  const previewDirectory = exportPreview();
  const stopTestApi = await launchTestApi({ PREVIEW_DIRECTORY: previewDirectory });
  return async () => {
    await stopTestApi();
    rmSync(previewDirectory, { recursive: true });
  };
}
