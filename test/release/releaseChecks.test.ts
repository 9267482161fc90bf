import { findBundleProblems } from '../../scripts/release/findBundleProblems';
import { findManifestProblems } from '../../scripts/release/findManifestProblems';
import { readManifests } from '../../scripts/release/readManifests';

describe('findBundleProblems', () => {
  const bundle = {
    platform: 'android',
    byteCount: 7_000_000,
    modulePaths: ['index.js', 'node_modules/library/dev/index.js'],
  };

  it('accepts a bundle at the size limit with only app and library modules', () => {
    expect(findBundleProblems(bundle)).toEqual([]);
  });

  it('reports bytecode over 7 MB', () => {
    expect(findBundleProblems({ ...bundle, byteCount: 7_000_001 })).toEqual([
      'The android bytecode has 7000001 bytes; the limit is 7000000',
    ]);
  });

  it.each(['dev', 'test', 'e2e', 'scripts'])(
    'reports a module from %s/',
    directory => {
      const modulePaths = [`${directory}/module.ts`];

      expect(findBundleProblems({ ...bundle, modulePaths })).toEqual([
        `The android bundle contains ${directory}/module.ts`,
      ]);
    },
  );
});

describe('findManifestProblems', () => {
  const manifests = readManifests();

  it('accepts the manifests of the app and its installed libraries', () => {
    expect(findManifestProblems(manifests)).toEqual([]);
  });

  it('reports a release that keeps INTERNET', () => {
    const release = manifests.release.replace('tools:node="remove"', '');

    expect(findManifestProblems({ ...manifests, release })).toEqual([
      'The release manifest must remove android.permission.INTERNET',
    ]);
  });

  it('reports a library permission that the app neither declares nor removes', () => {
    const main = manifests.main.replace(/.*WAKE_LOCK.*/, '<!-- $& -->');

    expect(findManifestProblems({ ...manifests, main })).toEqual([
      'A library adds android.permission.WAKE_LOCK; declare or remove it',
    ]);
  });

  it('reports a release manifest that overrides allowBackup', () => {
    const release = `${manifests.release}<application android:allowBackup="true" />`;

    expect(findManifestProblems({ ...manifests, release })).toEqual([
      'The release manifest must set android:allowBackup="false"',
    ]);
  });

  it('reports a domain that only the device-transfer rules exclude', () => {
    const dataExtractionRules = manifests.dataExtractionRules.replace(
      /.*domain="database".*/,
      '',
    );

    expect(findManifestProblems({ ...manifests, dataExtractionRules })).toEqual(
      ['The cloud-backup rules must exclude domain "database"'],
    );
  });
});
