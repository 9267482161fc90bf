import { findBreathPosition, listBreathPhases } from './breathPhases';

describe('listBreathPhases', () => {
  it('alternates inhalation and exhalation for each round', () => {
    expect(
      listBreathPhases({ inhaleSeconds: 4, exhaleSeconds: 6, roundCount: 2 }),
    ).toEqual([
      { kind: 'inhale', durationSeconds: 4, roundNumber: 1 },
      { kind: 'exhale', durationSeconds: 6, roundNumber: 1 },
      { kind: 'inhale', durationSeconds: 4, roundNumber: 2 },
      { kind: 'exhale', durationSeconds: 6, roundNumber: 2 },
    ]);
  });

  it('inserts the retention after the inhalation', () => {
    const phases = listBreathPhases({
      inhaleSeconds: 4,
      holdSeconds: 2,
      exhaleSeconds: 6,
      roundCount: 1,
    });

    expect(phases.map(phase => phase.kind)).toEqual([
      'inhale',
      'hold',
      'exhale',
    ]);
  });

  it('counts both sides of alternate nostril breathing as one round', () => {
    const phases = listBreathPhases({
      inhaleSeconds: 4,
      exhaleSeconds: 4,
      roundCount: 1,
      inhaleNostrils: ['left', 'right'],
    });

    expect(phases).toMatchObject([
      { kind: 'inhale', nostril: 'left', roundNumber: 1 },
      { kind: 'exhale', nostril: 'right', roundNumber: 1 },
      { kind: 'inhale', nostril: 'right', roundNumber: 1 },
      { kind: 'exhale', nostril: 'left', roundNumber: 1 },
    ]);
  });
});

describe('findBreathPosition', () => {
  const phases = listBreathPhases({
    inhaleSeconds: 4,
    exhaleSeconds: 6,
    roundCount: 2,
  });

  it.each([
    [0, 'inhale', 1, 4],
    [4, 'exhale', 1, 6],
    [10, 'inhale', 2, 4],
    [19, 'exhale', 2, 1],
  ])(
    'places second %i in the %s of round %i',
    (elapsedSeconds, kind, roundNumber, remainingSeconds) => {
      expect(findBreathPosition(phases, elapsedSeconds)).toMatchObject({
        phase: { kind, roundNumber },
        remainingSeconds,
      });
    },
  );

  it('returns null after the last phase', () => {
    expect(findBreathPosition(phases, 20)).toBeNull();
  });
});
