import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Fails when an exported phone bundle holds anything that is only for development.
// A source map lists every file that went into its bundle.

const UNSHIPPED = /^\/?(dev|tests|bench)\//;

const exportFolder = process.argv[2] ?? 'dist';

for (const platform of ['ios', 'android']) {
  const folder = path.join(exportFolder, '_expo/static/js', platform);
  const bundle = path.join(folder, readdirSync(folder).find((name) => name.endsWith('.hbc')) ?? 'index.hbc');
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  // Proves that the paths have the form that the pattern expects.
  if (!sources.some((source) => /^\/?src\/root\.tsx$/.test(source))) {
    throw new Error(`The ${platform} bundle does not list the app's own files`);
  }
  const strays = sources.filter((source) => UNSHIPPED.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(
    `${platform}: ${(statSync(bundle).size / 1e6).toFixed(2)} MB of bytecode, none of it from dev/`,
  );
}
