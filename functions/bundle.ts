import { join } from 'node:path';

import { build } from 'esbuild';

import manifest from './package.json';

// A deploy uploads one folder, so src/core and its libraries go inside the bundle.
export async function bundleFunctions(entryFile: string, packageFolder: string): Promise<void> {
  await build({
    entryPoints: [entryFile],
    outfile: join(packageFolder, manifest.main),
    bundle: true,
    platform: 'node',
    // The oldest that the emulators may run on
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
}
