import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { readFontLicence, readPackageLicence } from './readLicence';

const OUTPUT_PATH = 'src/content/about/licences.json';
const PACKAGE_NAME = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** The dependency tree also holds build tools, so only a bundle tells what ships. */
function listBundledPackages(platform: string, entryFile: string): string[] {
  const directory = mkdtempSync(join(tmpdir(), 'licences-'));
  const sourceMapPath = join(directory, 'bundle.map');
  try {
    execFileSync('npx', [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${join(directory, 'bundle.js')}`,
      `--sourcemap-output=${sourceMapPath}`,
    ]);
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(sourceMapPath, 'utf8'),
    );
    return sources.flatMap(path => PACKAGE_NAME.exec(path)?.[1] ?? []);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

const [entryFile = 'index.js'] = process.argv.slice(2);
const packageNames = new Set([
  ...Object.keys(dependencies),
  ...listBundledPackages('android', entryFile),
  ...listBundledPackages('ios', entryFile),
]);
const licences = [
  readFontLicence(),
  ...[...packageNames].sort().map(readPackageLicence),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
console.log(`Wrote ${licences.length} licences to ${OUTPUT_PATH}`);
