import { execSync } from 'node:child_process';

export function findChromium() {
  const command = 'command -v chromium || command -v chromium-browser';
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}
