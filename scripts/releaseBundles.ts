import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'];

export function getBundlePath(platform: string): string {
  return path.join('build', platform, 'index.bundle');
}

/** Returns the path of each module in the bundle, from its source map. */
export function readModulePaths(bundlePath: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return sources;
}
