import { dependencies, version } from '../../../package.json';
import {
  readFontLicence,
  readPackageLicence,
} from '../../../scripts/licences/readLicence';
import { APP_VERSION } from './appVersion';
import licences from './licences.json';

describe('About', () => {
  it('shows the version of package.json', () => {
    expect(APP_VERSION).toBe(version);
  });

  it('lists every dependency', () => {
    expect(licences.map(licence => licence.name)).toEqual(
      expect.arrayContaining(Object.keys(dependencies)),
    );
  });

  it('shows the licences of the installed font and packages', () => {
    expect(licences).toEqual([
      readFontLicence(),
      ...licences.slice(1).map(({ name }) => readPackageLicence(name)),
    ]);
  });
});
