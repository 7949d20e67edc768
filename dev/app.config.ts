import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import phoneConfig from '../app.json';

const { name, slug, version, scheme } = phoneConfig.expo;

const previewConfig: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: path.join(__dirname, 'favicon.png') },
  experiments: { reactCompiler: true },
};

export default previewConfig;
