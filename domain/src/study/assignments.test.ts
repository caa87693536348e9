import { buildAssignment } from '../../../tests/support/studyFactory';
import { createGradeFormSchema, sortByUrgency } from './assignments';

describe('the grade form, with maxMarks 20', () => {
  const parseMarks = (marks: string) =>
    createGradeFormSchema(20).safeParse({ marks, feedback: '' });

  it.each([
    ['0', 0],
    ['20', 20],
    [' 12.5 ', 12.5],
    ['१५', 15],
  ])('reads %j as %d', (text, expectedMarks) => {
    expect(parseMarks(text).data?.marks).toBe(expectedMarks);
  });

  it.each([
    ['', 'required'],
    ['20.5', 'marks_out_of_range'],
    ['-1', 'marks_not_number'],
    ['1e1', 'marks_not_number'],
    ['15/20', 'marks_not_number'],
  ])('refuses %j with %s', (text, expectedCode) => {
    expect(parseMarks(text).error?.issues[0]?.message).toBe(expectedCode);
  });
});

it('puts the next due assignment first and the oldest overdue one last', () => {
  const assignments = [1, 30, 9, 11].map(dueAt => buildAssignment({ dueAt }));
  expect(sortByUrgency(assignments, 10).map(({ dueAt }) => dueAt)).toEqual([11, 30, 9, 1]);
});
