/** Fails if a release bundle, exported to dist/ with its source maps, holds a file from dev/ or test/. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.resolve(__dirname, '../dist/_expo/static/js');
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\//;

function listBundledSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as { sources: string[] }).sources,
    );
}

for (const platform of ['android', 'ios']) {
  const sources = listBundledSources(platform);
  // This guards the check below against a change in how the source maps write paths.
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The ${platform} source maps do not list /src/App.tsx`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
