import { countAnswers, countFlags, getPaletteState } from './palette';

const responses = {
  answers: { answered: 0, cleared: null, both: 2 },
  flags: { flagged: true, both: true, unflagged: false },
  timeSpentMs: { answered: 9, cleared: 9, both: 9, flagged: 9, unflagged: 9, seen: 0 },
};

it.each([
  ['answered', 'answered'],
  ['seen', 'notAnswered'],
  ['cleared', 'notAnswered'],
  ['unflagged', 'notAnswered'],
  ['flagged', 'flagged'],
  ['both', 'answeredFlagged'],
  ['unseen', 'notVisited'],
])('gives question %s the state %s', (questionId, expectedState) => {
  expect(getPaletteState(responses, questionId)).toBe(expectedState);
});

it('leaves a cleared answer out of the answer count', () => {
  expect(countAnswers(responses)).toBe(2);
});

it('leaves a removed flag out of the flag count', () => {
  expect(countFlags(responses)).toBe(2);
});
