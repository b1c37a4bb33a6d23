import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

const config: ExpoConfig = {
  name: 'Samoola',
  slug: 'samoola-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: '../../assets/icon.png' },
};

export default config;
