import { DAY_MS, HOUR_MS } from '@lamplight/domain';
import { changeRole } from '../../functions/src/admin/setRole';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin } from '../testLogins';
import { COURSE_ID, EVENING_BATCH_ID, MORNING_BATCH_ID } from './constants';
import studentNames from './studentNames.json';
import type { SeedContext } from './types';

const INSTITUTE_AGE_MS = 100 * DAY_MS;
const MORNING_CLASSMATE_COUNT = Math.floor(studentNames.length / 2);
const UNENROLLED_STUDENT_COUNT = 3;

async function signUp(context: SeedContext, login: TestLogin): Promise<void> {
  const { id, role, name, email, phone } = login;
  await context.auth.createUser({
    uid: id,
    email,
    emailVerified: true,
    password: TEST_PASSWORD,
    phoneNumber: phone,
  });
  await context.invokeAs({ id }, 'createProfile', {
    role: role === 'parent' ? 'parent' : 'student',
    name,
    examTarget: role === 'student' ? 'norcet' : null,
    language: 'en',
  });
  if (role === 'teacher' || role === 'admin') {
    await changeRole(context, id, role);
  }
}

function buildStudentLogin(name: string, index: number): TestLogin {
  const number = String(index + 1).padStart(2, '0');
  return {
    id: `student-${number}`,
    role: 'student',
    name,
    email: `student${number}@lamplight.test`,
    phone: `+9190000000${number}`,
  };
}

async function createBatch(
  context: SeedContext,
  batchId: string,
  name: string,
  students: TestLogin[],
): Promise<void> {
  const { kavita, meera, anita } = TEST_LOGINS;
  await context.invokeAs(kavita, 'saveBatch', {
    batchId,
    courseId: COURSE_ID,
    name,
    teacherIds: [meera.id, anita.id],
  });
  await context.invokeAs(kavita, 'enrolContacts', {
    batchId,
    text: students.map(student => student.email).join('\n'),
  });
}

export async function seedAccounts(context: SeedContext): Promise<void> {
  const { kavita, asha, zoya, rohan } = TEST_LOGINS;
  const students = studentNames.map(buildStudentLogin);
  const enrolledStudents = students.slice(0, -UNENROLLED_STUDENT_COUNT);

  context.clock.setTime(context.now - INSTITUTE_AGE_MS);
  await Promise.all(
    [...Object.values(TEST_LOGINS), ...enrolledStudents].map(login => signUp(context, login)),
  );
  await context.invokeAs(kavita, 'saveCourse', {
    courseId: COURSE_ID,
    title: 'NORCET complete course',
    description: 'Prelims and Mains: live classes, weekly mock tests and revision notes.',
    active: true,
  });
  await createBatch(context, MORNING_BATCH_ID, 'NORCET Morning', [
    asha,
    zoya,
    ...enrolledStudents.slice(0, MORNING_CLASSMATE_COUNT),
  ]);
  await createBatch(context, EVENING_BATCH_ID, 'NORCET Evening', [
    rohan,
    ...enrolledStudents.slice(MORNING_CLASSMATE_COUNT),
  ]);

  for (const [index, student] of students.slice(-UNENROLLED_STUDENT_COUNT).entries()) {
    context.clock.setTime(context.now - (2 + index * 15) * HOUR_MS);
    await signUp(context, student);
  }
}
