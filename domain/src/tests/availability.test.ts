import { getTestAvailability, isKeyReleased } from './availability';

describe('getTestAvailability', () => {
  const test = { status: 'published', opensAt: 100, closesAt: 200 } as const;

  it.each([
    [99, 'upcoming'],
    [100, 'open'],
    [199, 'open'],
    [200, 'closed'],
  ])('at time %d returns %s', (serverTime, expected) => {
    expect(getTestAvailability(test, serverTime)).toBe(expected);
  });

  it('trusts the stored status over an estimate that is behind', () => {
    expect(getTestAvailability({ ...test, status: 'ranked' }, 150)).toBe('closed');
  });
});

describe('isKeyReleased', () => {
  it.each([
    ['after_close', 'submitted', false],
    ['after_submit', 'in_progress', false],
    ['after_submit', 'auto_submitted', true],
  ] as const)('before ranking, under %s and %s, returns %s', (reviewPolicy, status, expected) => {
    expect(isKeyReleased({ rankedAt: null, reviewPolicy }, { status })).toBe(expected);
  });

  it('releases the key of a ranked test to an absent student', () => {
    expect(isKeyReleased({ rankedAt: 1, reviewPolicy: 'after_close' }, null)).toBe(true);
  });
});
