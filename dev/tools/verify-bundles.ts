import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'build/bundles/_expo/static/js';
const REQUIRED_SOURCE = '/src/device/device-services.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|bench)\//;

/** Returns the modules of the bundle for `platform`, as paths from the project root. */
function readBundleSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(platform);
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} bundle does not contain ${REQUIRED_SOURCE}.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
