import { getAttendanceReference } from '../../functions/src/classes/attendanceDocuments';
import { joinClass, startClass } from '../support/classFactory';
import { setUpBackend } from '../support/integration';

const backend = setUpBackend({ shouldKeepState: true });

let classroom, session, admittedStudents, refusedStudents;
beforeAll(async () => {
  classroom = await backend.createClassroom();
  session = await startClass(backend, classroom);
  const students = await backend.createStudents(classroom.batch, 320);
  const outcomes = await joinClass(backend, session.id, students);
  admittedStudents = students.filter((_, index) => outcomes[index] === 'admitted');
  refusedStudents = students.filter((_, index) => outcomes[index] === 'room_full');
});

test('admits 299 of 320 simultaneous students, and refuses the rest with room_full', () => {
  expect([admittedStudents.length, refusedStudents.length]).toEqual([299, 21]);
});

test('admits the host to a full room', async () => {
  expect(await joinClass(backend, session.id, [classroom.teacher])).toEqual(['admitted']);
});

test("admits a present student's second device to a full room", async () => {
  expect(await joinClass(backend, session.id, [admittedStudents[0]])).toEqual(['admitted']);
});

test('admits exactly one more student after one leaves', async () => {
  await getAttendanceReference(backend.firestore, session.id, admittedStudents[1].id).update({
    isPresent: false,
  });
  const outcomes = await joinClass(backend, session.id, refusedStudents);
  expect(outcomes.filter(outcome => outcome === 'admitted')).toHaveLength(1);
});
