import { readFileSync } from 'node:fs';
import { replaySubject } from './replaySubject';

const [inputPath] = process.argv.slice(2);
if (!inputPath) {
  console.error('Usage: npm run --silent replay -- FILE.jsonl');
  process.exit(2);
}

const lines = readFileSync(inputPath, 'utf8').split('\n');
for (const line of lines.filter(text => text.trim() !== '')) {
  console.log(JSON.stringify(replaySubject(JSON.parse(line))));
}
