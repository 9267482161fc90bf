/** Usage: `npm run check:release`. Needs no Android SDK or Xcode. */
import { mkdirSync, rmSync } from 'node:fs';
import { buildBundle } from './buildBundle';
import { findBundleProblems } from './findBundleProblems';
import { findManifestProblems } from './findManifestProblems';
import { readManifests } from './readManifests';

const OUTPUT_DIRECTORY = 'dist/release';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const problems = findManifestProblems(readManifests());
for (const platform of ['android', 'ios'] as const) {
  const bundle = buildBundle(platform, OUTPUT_DIRECTORY);
  console.log(
    `${platform}: ${(bundle.byteCount / 1e6).toFixed(2)} MB of bytecode, ${bundle.modulePaths.length} modules`,
  );
  problems.push(...findBundleProblems(bundle));
}

problems.forEach(problem => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
