interface Clause {
  alternatives: string[];
  isNegated: boolean;
}

export type ConceptPattern = readonly Clause[];

/** Parses `a b|c !d`: concept a, and b or c, and not d, in any order. */
export function parsePattern(source: string): ConceptPattern {
  return source.split(' ').map(clause => ({
    alternatives: clause.replace('!', '').split('|'),
    isNegated: clause.startsWith('!'),
  }));
}

/**
 * Returns the concept that satisfies each positive clause, or null when
 * `concepts` does not match. One concept satisfies one clause only.
 */
export function matchPattern(
  pattern: ConceptPattern,
  concepts: ReadonlySet<string>,
): string[] | null {
  const matchedConcepts: string[] = [];
  for (const { alternatives, isNegated } of pattern) {
    const concept = alternatives.find(
      name => concepts.has(name) && !matchedConcepts.includes(name),
    );
    if (isNegated === (concept !== undefined)) {
      return null;
    }
    if (concept !== undefined) {
      matchedConcepts.push(concept);
    }
  }
  return matchedConcepts;
}
