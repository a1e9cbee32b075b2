// Exports the production bundle of each platform, and checks its size and its modules.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { createScratchDirectory } = require('./scratch');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const MAX_BUNDLE_BYTES = 7_000_000;
const HEALTH_PACKAGES = {
  ios: '@kingstinct/react-native-healthkit',
  android: 'react-native-health-connect',
};
/** Matches `sources` of a source map, which are relative to the project root. */
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|e2e)\/|^\/?src\/.*\.test\.tsx?$/;
// The Hermes compiler has no build for Linux on Arm, where the minified JavaScript is measured.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles(outputDirectory) {
  const options = ['--platform', 'ios', '--platform', 'android', '--source-maps'];
  if (!HAS_HERMES_COMPILER) options.push('--no-bytecode');
  execFileSync('npx', ['expo', 'export', ...options, '--output-dir', outputDirectory], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function checkSources(platform, sources) {
  assert.ok(
    sources.some((source) => /^\/?index\.tsx$/.test(source)),
    `${platform}: index.tsx is not in the source map, so its paths have an unexpected format`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  assert.deepEqual(developmentSources, [], `${platform}: the bundle contains development code`);

  const bundledHealthPackages = Object.values(HEALTH_PACKAGES).filter((packageName) =>
    sources.some((source) => source.includes(`node_modules/${packageName}/`)),
  );
  assert.deepEqual(
    bundledHealthPackages,
    [HEALTH_PACKAGES[platform]],
    `${platform}: the bundle must contain ${HEALTH_PACKAGES[platform]} and no other health library`,
  );
}

function checkBundle(platform, bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  const { size } = fs.statSync(bundlePath);
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);
  checkSources(platform, sources);
  assert.ok(
    size < MAX_BUNDLE_BYTES,
    `${platform}: the bundle has ${size} bytes, expected under ${MAX_BUNDLE_BYTES}`,
  );
}

const outputDirectory = createScratchDirectory();
exportBundles(outputDirectory);
const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
}
