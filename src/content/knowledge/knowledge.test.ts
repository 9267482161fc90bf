import { buildRuleIndex } from '../../domain/ask/answerRules';
import { parsePattern } from '../../domain/ask/conceptPattern';
import { extractConcepts } from '../../domain/ask/extractConcepts';
import {
  OUT_OF_SCOPE_PATTERNS,
  REFUSAL_PATTERNS,
} from '../../domain/ask/refusals';
import { buildTermIndex, expandTerms } from '../../domain/ask/termIndex';
import { LANGUAGES } from '../../domain/language';
import { findKnowledgeEntry, KNOWLEDGE_ENTRIES } from '.';
import { PERSONAL_QUESTIONS } from './personalQuestions';
import type { KnowledgeEntry } from './types';
import { CONCEPT_GROUPS } from './vocabulary';
import { BROADER_CONCEPTS } from './vocabulary/broaderConcepts';

const MAX_ANSWER_LENGTH = 450;

function listEntryIds(predicate: (entry: KnowledgeEntry) => boolean): string[] {
  return KNOWLEDGE_ENTRIES.filter(predicate).map(entry => entry.id);
}

function listDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('the entries', () => {
  it('number at least 120', () => {
    expect(KNOWLEDGE_ENTRIES.length).toBeGreaterThanOrEqual(120);
  });

  it('have unique ids and titles', () => {
    const names = KNOWLEDGE_ENTRIES.flatMap(({ id, title }) => [
      id,
      title.hi,
      title.en,
    ]);

    expect(listDuplicates(names)).toEqual([]);
  });

  it('have Hindi text without Latin letters', () => {
    expect(
      listEntryIds(({ title, answer, doctorAdvice }) =>
        /[a-z]/i.test(title.hi + answer.hi + (doctorAdvice?.hi ?? '')),
      ),
    ).toEqual([]);
  });

  it.each(LANGUAGES)('have a short %s answer', language => {
    expect(
      listEntryIds(
        ({ answer }) =>
          answer[language] === '' ||
          answer[language].length > MAX_ANSWER_LENGTH,
      ),
    ).toEqual([]);
  });

  it('name no dose, safe day or fertile window', () => {
    expect(
      listEntryIds(({ answer }) =>
        /\d ?(mg|mcg|iu)\b|safe days?|fertile window/i.test(answer.en),
      ),
    ).toEqual([]);
  });

  it('refer only to entries that exist', () => {
    const referencedIds = [
      ...KNOWLEDGE_ENTRIES.flatMap(entry =>
        Object.values(entry.stageVariants ?? {}),
      ),
      ...PERSONAL_QUESTIONS.map(question => question.entryId),
    ];

    expect(referencedIds.filter(id => !findKnowledgeEntry(id))).toEqual([]);
  });
});

describe('the vocabulary', () => {
  const termLists = CONCEPT_GROUPS.flatMap(group =>
    Object.entries(group.terms),
  );
  const definedConcepts = termLists.map(([concept]) => concept);
  const usedConcepts = [
    ...buildRuleIndex().rules.map(rule => rule.pattern),
    ...REFUSAL_PATTERNS.map(([, source]) => parsePattern(source)),
    ...OUT_OF_SCOPE_PATTERNS.map(parsePattern),
  ]
    .flat()
    .flatMap(clause => clause.alternatives)
    .concat(Object.entries(BROADER_CONCEPTS).flat(2));

  it('defines each concept once', () => {
    expect(listDuplicates(definedConcepts)).toEqual([]);
  });

  it('defines every concept that a pattern uses', () => {
    expect(
      usedConcepts.filter(concept => !definedConcepts.includes(concept)),
    ).toEqual([]);
  });

  it('yields the concept of every term', () => {
    const index = buildTermIndex();
    const unreachableTerms = termLists.flatMap(([concept, termList]) =>
      expandTerms(termList)
        .map(words => words.join(' '))
        .filter(term => !extractConcepts(term, index).concepts.has(concept)),
    );

    expect(unreachableTerms).toEqual([]);
  });
});
