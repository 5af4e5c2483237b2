import which from 'which';

export function findChromium(): string {
  return which.sync(String(process.env.CHROMIUM_PATH ?? 'chromium'));
}
