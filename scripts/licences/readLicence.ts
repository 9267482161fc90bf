import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Licence } from '../../src/content/about/types';

const LICENCE_FILE = /^licen[cs]e(\.(md|txt))?$/i;

/** Joins the lines of each paragraph, which are wrapped for a wider screen. */
function readParagraphs(path: string): string {
  return readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

export function readPackageLicence(name: string): Licence {
  const directory = join('node_modules', name);
  const manifest = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  );
  if (typeof manifest.license !== 'string') {
    throw new Error(`Package ${name} declares no licence`);
  }
  const fileName = readdirSync(directory).find(file => LICENCE_FILE.test(file));
  return {
    name,
    type: manifest.license,
    text: fileName ? readParagraphs(join(directory, fileName)) : null,
  };
}

export function readFontLicence(): Licence {
  return {
    name: 'Poppins',
    type: 'OFL-1.1',
    text: readParagraphs('src/assets/fonts/OFL.txt'),
  };
}
