// Builds the release bundle of each platform into build/ and checks its contents and size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { getBundlePath, PLATFORMS, readModulePaths } from './releaseBundles';

const MAX_BYTECODE_BYTES = 5_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform: string, bundlePath: string): void {
  const outputDirectory = path.dirname(bundlePath);
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in the native builds, which leave optimization to hermesc.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function assertNoDevelopmentCode(bundlePath: string): void {
  const developmentSources = readModulePaths(bundlePath).filter(source =>
    DEVELOPMENT_DIRECTORIES.some(directory =>
      path.resolve(source).startsWith(path.resolve(directory) + path.sep),
    ),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development code:\n${developmentSources.join('\n')}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermesc has no binary for platform ${process.platform}`);
  }
  execFileSync(
    path.resolve('node_modules/hermes-compiler/hermesc', hermescPath),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
}

function formatSize(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const bundlePath = getBundlePath(platform);
  const bytecodePath = path.join('build', platform, 'index.hbc');

  buildBundle(platform, bundlePath);
  assertNoDevelopmentCode(bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const bundleBytes = statSync(bundlePath).size;
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${formatSize(bundleBytes)} of JavaScript, ${formatSize(bytecodeBytes)} of Hermes bytecode`,
  );
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
}
