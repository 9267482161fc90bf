import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import type { ReleaseManifests } from './findManifestProblems';

/** A library that ships both files selects the first under Android Gradle Plugin 8. */
const MANIFEST_NAMES = ['AndroidManifestNew.xml', 'AndroidManifest.xml'];

function readAppSource(relativePath: string): string {
  return readFileSync(path.join('android/app/src', relativePath), 'utf8');
}

function readLibraryManifest(packageName: string): string {
  const manifestPath = MANIFEST_NAMES.map(name =>
    path.join('node_modules', packageName, 'android/src/main', name),
  ).find(existsSync);
  return manifestPath ? readFileSync(manifestPath, 'utf8') : '';
}

export function readManifests(): ReleaseManifests {
  return {
    main: readAppSource('main/AndroidManifest.xml'),
    release: readAppSource('release/AndroidManifest.xml'),
    libraries: Object.keys(dependencies).map(readLibraryManifest),
    dataExtractionRules: readAppSource(
      'main/res/xml/data_extraction_rules.xml',
    ),
  };
}
