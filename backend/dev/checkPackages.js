import { existsSync } from 'node:fs';

if (!existsSync(new URL('../node_modules/tsx', import.meta.url))) {
  console.error("The server's packages are not installed. Run: npm ci --prefix backend");
  process.exitCode = 1;
}
