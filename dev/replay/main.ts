import { readFileSync } from 'node:fs';
import { parseSubject } from './parseSubject';
import { replaySubject } from './replaySubject';

const [inputPath] = process.argv.slice(2);
if (!inputPath) {
  console.error('Usage: npm run --silent replay -- FILE.jsonl');
  process.exit(2);
}

const lines = readFileSync(inputPath, 'utf8').split('\n');
for (const [index, line] of lines.entries()) {
  try {
    if (line.trim() !== '') {
      console.log(JSON.stringify(replaySubject(parseSubject(line))));
    }
  } catch (error) {
    console.error(`${inputPath}, line ${index + 1}: ${error}`);
    process.exitCode = 1;
    break;
  }
}
