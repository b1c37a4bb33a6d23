import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 7_000_000;
const UNSHIPPED_SOURCE = /^\/(dev|test|bench|server)\/|\/__tests__\/|\/react-native-web\//;
/** The Hermes compiler has no build for Linux on Arm, where the bundles stay JavaScript. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function exportBundles(): void {
  const options = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!HAS_HERMES_COMPILER) options.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    env: {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      ...process.env,
      ...OFFLINE_EXPO_ENVIRONMENT,
    },
  });
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/index.tsx')) {
    throw new Error(`The ${platform} source map must list /index.tsx, relative to the project`);
  }
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain ${unshippedSources.join(', ')}`);
  }
  const { size } = statSync(join(OUTPUT_DIRECTORY, bundlePath));
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, is ${size}`);
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);
}

exportBundles();
const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) checkBundle(platform, bundle);
