import { readFile } from 'node:fs/promises';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: [
    'src/main.ts',
    'src/cli/createOwner.ts',
    'src/cli/migrate.ts',
    'src/cli/resetPassword.ts',
    'src/cli/rotateSyncEpoch.ts',
  ],
  // Every bundle is one level below backend/, which src/paths.ts relies on.
  entryNames: '[name]',
  outdir: 'dist',
  // The domain package is TypeScript source and a devDependency, so it is inlined.
  bundle: true,
  external: Object.keys(dependencies),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'warning',
});
