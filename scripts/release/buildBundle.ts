import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type { ReleaseBundle } from './findBundleProblems';

const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Bundles index.js and compiles it with the options of the native release builds. */
export function buildBundle(
  platform: 'android' | 'ios',
  outputDirectory: string,
): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, platform)}`,
  ]);
  execFileSync(HERMESC_PATH, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    platform,
    byteCount: statSync(bytecodePath).size,
    modulePaths: sources.map(source => path.relative('.', source)),
  };
}
