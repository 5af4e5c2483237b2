// Builds the app with release JavaScript and debug signing, and installs it on the connected phone.
import { spawnSync } from 'node:child_process';

const API_URL_PATTERN = /^https?:\/\/\S+$/;

function getAndroidArguments(apiUrl: string): string[] {
  return [
    'run-android',
    '--mode=fieldTest',
    '--active-arch-only',
    `--extra-params=-PfieldTestApiBaseUrl=${apiUrl}`,
  ];
}

/** The Release configuration is signed for development until an archive is exported. */
function getIosArguments(apiUrl: string): string[] {
  const xcodebuildArguments = [
    '-allowProvisioningUpdates',
    'LUNCHWARD_FIELD_TEST=YES',
    // Two adjacent slashes can start a comment in an Xcode build setting.
    `LUNCHWARD_API_BASE_URL=${apiUrl.replace('//', '/$()/')}`,
  ];
  return [
    'run-ios',
    '--mode=Release',
    '--device',
    `--extra-params=${xcodebuildArguments.join(' ')}`,
  ];
}

const [platform, apiUrl = '', ...cliOptions] = process.argv.slice(2);
if (
  (platform !== 'android' && platform !== 'ios') ||
  !API_URL_PATTERN.test(apiUrl)
) {
  console.error(
    'Usage: npm run field-test -- <android|ios> <http(s) URL of the API> [React Native CLI options]',
  );
  process.exit(2);
}

const getPlatformArguments =
  platform === 'ios' ? getIosArguments : getAndroidArguments;
const { status } = spawnSync(
  process.execPath,
  [
    'node_modules/react-native/cli.js',
    ...getPlatformArguments(apiUrl),
    '--no-packager',
    ...cliOptions,
  ],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
