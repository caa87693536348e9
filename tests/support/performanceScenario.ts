import type { Backend } from './backend';
import { buildAnswers, createRankedTest } from './performanceFactory';

// Three tests of ten questions, +4 and −1, out of 40. Each cell is correct/wrong = score.
//
//           Mock 1       Mock 2      Mock 3       Total
// Asha      1/9 = −5     5/0 = 20    7/1 = 27     42
// Neha      8/0 = 32     5/0 = 20    8/0 = 32     84
// Ravi      5/0 = 20     9/0 = 36    2/2 = 6      62
// Zoya      6/3 = 21     1/0 = 4     missed       25
// Average   17           20          21.67
const ANSWER_COUNTS = {
  'Asha Kumari Verma': [
    [1, 9],
    [5, 0],
    [7, 1],
  ],
  'Neha Singh': [
    [8, 0],
    [5, 0],
    [8, 0],
  ],
  'Ravi Patel': [
    [5, 0],
    [9, 0],
    [2, 2],
  ],
  'Zoya Khan': [[6, 3], [1, 0], null],
};

export async function createThreeTests(backend: Backend) {
  const teacher = await backend.createUser('teacher');
  const batch = await backend.createBatch({ teachers: [teacher] });
  const entries = [];
  for (const [name, counts] of Object.entries(ANSWER_COUNTS)) {
    entries.push({ student: await backend.createStudent(batch, { name }), counts });
  }
  const tests = [];
  for (const index of [0, 1, 2]) {
    const submissions = entries.flatMap(({ student, counts }) =>
      counts[index] ? { student, answers: buildAnswers(counts[index][0]!, counts[index][1]) } : [],
    );
    tests.push(
      await createRankedTest(backend, {
        batchId: batch.id,
        title: `Mock ${index + 1}`,
        ageInDays: 3 - index,
        submissions,
      }),
    );
  }
  return { teacher, tests, asha: entries[0]!.student, zoya: entries[3]!.student };
}
