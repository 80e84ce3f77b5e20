import { execFileSync } from 'node:child_process';

/** The tests of commands and process faults run the production build. */
export default function buildServer() {
  execFileSync(process.execPath, ['build.js'], { stdio: 'inherit' });
}
