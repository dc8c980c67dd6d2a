// Exports the production bundles, and fails if one is too large or contains development code.
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;
const PRODUCTION_SERVICES_PATH = '/src/services/createServices.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|server\/dev|test)\/|^\/src\/.*\.test\./;

function readJson(fileName) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function findProblems(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const { sources } = readJson(`${bundle}.map`);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  return [
    !bundle.endsWith('.hbc') && `${bundle} is not Hermes bytecode`,
    byteCount > MAX_BUNDLE_BYTES && `${byteCount} bytes exceed the limit of ${MAX_BUNDLE_BYTES}`,
    // Without this, another path format in the source map would pass the next check.
    !sources.includes(PRODUCTION_SERVICES_PATH) && `sources lack ${PRODUCTION_SERVICES_PATH}`,
    ...sources.map(
      (source) => DEVELOPMENT_SOURCE_PATTERN.test(source) && `sources contain ${source}`,
    ),
  ]
    .filter(Boolean)
    .map((problem) => `${platform}: ${problem}`);
}

execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...process.argv.slice(2)],
  {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  },
);

const problems = PLATFORMS.flatMap(findProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
