import { matchPattern, parsePattern } from './conceptPattern';

function matchSource(source: string, concepts: string[]): string[] | null {
  return matchPattern(parsePattern(source), new Set(concepts));
}

describe('matchPattern', () => {
  it('returns the concept of each clause, in any order of mention', () => {
    expect(
      matchSource('period pain|cramp', ['cramp', 'night', 'period']),
    ).toEqual(['period', 'cramp']);
  });

  it('fails when a clause has no concept', () => {
    expect(matchSource('period pain', ['period'])).toBeNull();
  });

  it('fails when a negated concept is present', () => {
    expect(matchSource('sleep !score|band', ['sleep', 'band'])).toBeNull();
  });

  it('does not let one concept satisfy two clauses', () => {
    expect(matchSource('vata|pitta pitta|kapha', ['pitta'])).toBeNull();
  });
});
