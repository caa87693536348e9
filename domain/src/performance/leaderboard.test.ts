import { findOwnRowIndex, rankCompetitors, toLeaderboardRow } from './leaderboard';

function buildCompetitor(studentName: string, scoreUnits: number) {
  return { studentId: `id-${studentName}`, studentName, scoreUnits };
}

describe('rankCompetitors', () => {
  it('gives ties one rank, and orders them by name', () => {
    const competitors = rankCompetitors([
      buildCompetitor('Zoya', 8),
      buildCompetitor('Ravi', -1),
      buildCompetitor('asha', 8),
      buildCompetitor('Neha', 10),
    ]);
    expect(competitors.map(({ rank, studentName }) => [rank, studentName])).toEqual([
      [1, 'Neha'],
      [2, 'asha'],
      [2, 'Zoya'],
      [4, 'Ravi'],
    ]);
  });
});

describe('toLeaderboardRow', () => {
  it('keeps neither the full name nor the user ID', () => {
    const row = toLeaderboardRow({ ...buildCompetitor('Asha Kumari Verma', 2100), rank: 3 });
    expect(row).toEqual({ rank: 3, name: 'Asha V.', score: 7 });
  });
});

describe('findOwnRowIndex', () => {
  const rows = [
    { rank: 1, name: 'Asha V.', score: 12 },
    { rank: 2, name: 'Asha V.', score: 8 },
    { rank: 2, name: 'Ravi P.', score: 8 },
  ];

  it('tells namesakes apart by rank', () => {
    expect(findOwnRowIndex(rows, { rank: 2, name: 'Asha V.', score: 8 })).toBe(1);
  });

  it('returns -1 for a student who shares the last rank but is not listed', () => {
    expect(findOwnRowIndex(rows, { rank: 2, name: 'Zoya K.', score: 8 })).toBe(-1);
  });

  it('returns -1 without an own row', () => {
    expect(findOwnRowIndex(rows, null)).toBe(-1);
  });
});
