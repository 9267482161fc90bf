import { readFileSync } from 'node:fs';
import { answerQuestion } from './answerQuestion';

const STANDARD_INPUT = 0;

const questions = readFileSync(STANDARD_INPUT, 'utf8').split('\n');
if (questions.at(-1) === '') {
  questions.pop();
}
for (const question of questions) {
  console.log(JSON.stringify(answerQuestion(question)));
}
