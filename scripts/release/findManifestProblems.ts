const INTERNET = 'android.permission.INTERNET';
const BACKUP_MODES = ['cloud-backup', 'device-transfer'];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** The XML text of the files that Gradle merges into a release. */
export interface ReleaseManifests {
  main: string;
  release: string;
  libraries: string[];
  dataExtractionRules: string;
}

function removeComments(xml: string): string {
  return xml.replace(/<!--.*?-->/gs, '');
}

function parsePermissions(xml: string): { name: string; isRemoved: boolean }[] {
  const elements = removeComments(xml).match(/<uses-permission\s[^>]*>/g) ?? [];
  return elements.map(element => ({
    name: /android:name="([^"]*)"/.exec(element)?.[1] ?? '',
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

function findPermissionProblems({
  main,
  release,
  libraries,
}: ReleaseManifests): string[] {
  const appPermissions = parsePermissions(main + release);
  const problems = parsePermissions(libraries.join(''))
    .filter(({ name }) => !appPermissions.some(known => known.name === name))
    .map(({ name }) => `A library adds ${name}; declare or remove it`);

  // A Maven dependency can also add it, so its absence from these files proves nothing.
  const isInternetRemoved = parsePermissions(release).some(
    ({ name, isRemoved }) => name === INTERNET && isRemoved,
  );
  if (!isInternetRemoved) {
    problems.push(`The release manifest must remove ${INTERNET}`);
  }
  return problems;
}

function findBackupProblems({
  main,
  release,
  dataExtractionRules,
}: ReleaseManifests): string[] {
  const manifest = removeComments(main + release);
  const problems = Object.entries({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  }).flatMap(([name, value]) => {
    const expected = `android:${name}="${value}"`;
    const attributes = manifest.match(RegExp(`android:${name}="[^"]*"`, 'g'));
    return attributes?.every(attribute => attribute === expected)
      ? []
      : [`The release manifest must set ${expected}`];
  });

  for (const mode of BACKUP_MODES) {
    const rules = removeComments(dataExtractionRules).split(mode)[1] ?? '';
    for (const domain of BACKUP_DOMAINS) {
      if (!rules.includes(`<exclude domain="${domain}" path="." />`)) {
        problems.push(`The ${mode} rules must exclude domain "${domain}"`);
      }
    }
  }
  return problems;
}

export function findManifestProblems(manifests: ReleaseManifests): string[] {
  return [
    ...findPermissionProblems(manifests),
    ...findBackupProblems(manifests),
  ];
}
