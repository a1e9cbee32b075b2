// Generates both native projects in a scratch directory, and checks their privacy settings.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, XML } = require('expo/config-plugins');

const { createScratchDirectory } = require('./scratch');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'src/assets'];

// Gradle merges further permissions from the libraries' manifests; see docs/release.md.
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'android.permission.health.READ_HEALTH_DATA_HISTORY',
  'android.permission.health.READ_HEART_RATE',
  'android.permission.health.READ_SLEEP',
];
const EXPECTED_EXCLUDED_DOMAINS = ['database', 'external', 'file', 'root', 'sharedpref'];
const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
];

function generateNativeProjects(directory) {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: directory, stdio: 'inherit' });
}

async function checkAndroidManifest(mainDirectory) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  const permissions = document.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  // Health Connect shows no permission dialog for an app without these two intent filters.
  assert.match(JSON.stringify(application.activity), /ACTION_SHOW_PERMISSIONS_RATIONALE/);
  assert.match(JSON.stringify(application['activity-alias']), /VIEW_PERMISSION_USAGE/);
}

async function checkAndroidExtractionRules(mainDirectory) {
  const { 'data-extraction-rules': rules } = await XML.readXMLAsync({
    path: path.join(mainDirectory, 'res/xml/data_extraction_rules.xml'),
  });
  const excludedDomains = rules['cloud-backup'][0].exclude.map(({ $ }) => $.domain);
  assert.deepEqual(excludedDomains.sort(), EXPECTED_EXCLUDED_DOMAINS);
  assert.equal(
    JSON.stringify(rules['device-transfer']),
    JSON.stringify([{ include: [{ $: { domain: 'file', path: 'mmkv' } }] }]),
  );
}

async function checkAndroidPrivacyLink(directory) {
  const { contents } = await AndroidConfig.Paths.getMainActivityAsync(directory);
  assert.match(contents, /intent = convertPrivacyIntent\(intent\).*super\.onCreate/s);
  assert.match(contents, /super\.onNewIntent\(convertPrivacyIntent\(intent\)\)/);
  assert.match(contents, /RATIONALE.*VIEW_PERMISSION_USAGE.*"sleepjournal:\/\/privacy"/s);
}

async function checkAndroidProject(projectDirectory) {
  const mainDirectory = path.join(projectDirectory, 'app/src/main');
  await checkAndroidManifest(mainDirectory);
  await checkAndroidExtractionRules(mainDirectory);
  const properties = fs.readFileSync(path.join(projectDirectory, 'gradle.properties'), 'utf8');
  assert.match(properties, /^android\.minSdkVersion=26$/m);
}

async function readPlistKeys(filePath) {
  const { plist } = await XML.readXMLAsync({ path: filePath });
  return plist.dict[0].key.sort();
}

async function checkIosProject(appDirectory) {
  const entitlements = await readPlistKeys(path.join(appDirectory, 'SleepJournal.entitlements'));
  assert.deepEqual(entitlements, ['com.apple.developer.healthkit']);

  const infoKeys = await readPlistKeys(path.join(appDirectory, 'Info.plist'));
  const usageDescriptions = infoKeys.filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageDescriptions, EXPECTED_USAGE_DESCRIPTIONS);
  assert.ok(!infoKeys.includes('UIBackgroundModes'), 'Info.plist declares UIBackgroundModes');
  assert.ok(!infoKeys.includes('UIFileSharingEnabled'), 'Info.plist declares UIFileSharingEnabled');

  const appDelegate = fs.readFileSync(path.join(appDirectory, 'AppDelegate.swift'), 'utf8');
  assert.match(appDelegate, /didFinishLaunching.*"mmkv".*isExcludedFromBackup = true/s);
  // The iOS 27 SDK requires the scene lifecycle, in which the scene delegate starts React Native.
  assert.ok(infoKeys.includes('UIApplicationSceneManifest'), 'Info.plist has no scene manifest');
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);

  const xcodeProject = fs.readFileSync(`${appDirectory}.xcodeproj/project.pbxproj`, 'utf8');
  assert.match(xcodeProject, /SOURCEMAP_FILE = "\$\(DERIVED_FILE_DIR\)/);
}

async function checkNativeProjects() {
  const directory = createScratchDirectory();
  generateNativeProjects(directory);
  await checkAndroidProject(path.join(directory, 'android'));
  await checkAndroidPrivacyLink(directory);
  await checkIosProject(path.join(directory, 'ios/SleepJournal'));
  console.log('Both native projects are as expected.');
}

checkNativeProjects();
