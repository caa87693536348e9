import {
  DAY_MS,
  getEnrolmentId,
  isStaffRole,
  type Batch,
  type Course,
  type Enrolment,
  type Role,
  type UserProfile,
} from '@lamplight/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { buildContactDetails } from '../../functions/src/accounts/buildContactDetails';
import { buildProfile } from '../../functions/src/accounts/buildProfile';
import type { Stored } from '../../functions/src/common/documents';
import { writeInBatches } from '../../functions/src/common/writeInBatches';
import type { Dependencies } from '../../functions/src/dependencies';
import { createUniqueId } from './testProject';

const DEFAULT_ENROLMENT_AGE_MS = 90 * DAY_MS;

/** The profile as it was created. Later enrolments change only the stored document. */
export interface TestUser extends UserProfile {
  email: string;
  /** `+91` and ten digits. */
  phone: string | null;
}

export interface Classroom {
  batch: Batch;
  teacher: TestUser;
  student: TestUser;
}

/** Writes documents directly, with unique IDs. Each user's password is TEST_PASSWORD. */
export interface Factories {
  createUser(role: Role, fields?: Partial<TestUser>): Promise<TestUser>;
  createCourse(fields?: Partial<Course>): Promise<Course>;
  /** Also creates a course, unless `course` is given. */
  createBatch(options?: { name?: string; course?: Course; teachers?: TestUser[] }): Promise<Batch>;
  /** `enrolledAt` defaults to 90 days ago. */
  enrolStudent(batch: Batch, student: UserProfile, enrolledAt?: number): Promise<void>;
  /** Creates a student who is enrolled in `batch`. */
  createStudent(batch: Batch, fields?: Partial<TestUser>): Promise<TestUser>;
  /** Creates enrolled students in bulk. An Auth account appears at a student's first sign-in. */
  createStudents(batch: Batch, studentCount: number): Promise<UserProfile[]>;
  /** Creates a batch with one teacher and one student. */
  createClassroom(): Promise<Classroom>;
}

export function buildTestProfile(
  role: Role,
  createdAt: number,
  fields: Partial<Stored<UserProfile>>,
): Stored<UserProfile> {
  const examTarget = role === 'student' ? 'norcet' : null;
  return {
    ...buildProfile({ role, name: `Test ${role}`, examTarget, language: 'en', createdAt }),
    ...fields,
  };
}

export function createFactories({ firestore, auth, getCurrentTime }: Dependencies): Factories {
  function getMembership(batch: Batch) {
    return { batchIds: [batch.id], courseIds: [batch.courseId] };
  }

  async function addMembership(batch: Batch, userId: string): Promise<void> {
    await firestore.doc(`users/${userId}`).update({
      batchIds: FieldValue.arrayUnion(batch.id),
      courseIds: FieldValue.arrayUnion(batch.courseId),
    });
  }

  async function addEnrolments(
    batch: Batch,
    students: UserProfile[],
    enrolledAt = getCurrentTime() - DEFAULT_ENROLMENT_AGE_MS,
  ): Promise<void> {
    await writeInBatches(firestore, students, (writeBatch, { id, name }) => {
      const enrolment: Stored<Enrolment> = {
        batchId: batch.id,
        studentId: id,
        studentName: name,
        enrolledAt,
      };
      writeBatch.set(firestore.doc(`enrolments/${getEnrolmentId(batch.id, id)}`), enrolment);
    });
    await firestore
      .doc(`batches/${batch.id}`)
      .update({ studentCount: FieldValue.increment(students.length) });
  }

  const factories: Factories = {
    async createUser(role, fields = {}) {
      const {
        id = createUniqueId(role),
        email = `${id}@lamplight.test`,
        phone = null,
        ...overrides
      } = fields;
      const profile = buildTestProfile(role, getCurrentTime(), overrides);
      await auth.createUser({
        uid: id,
        email,
        phoneNumber: phone ?? undefined,
        password: TEST_PASSWORD,
      });
      if (isStaffRole(role)) {
        await auth.setCustomUserClaims(id, { role });
      }
      await firestore.doc(`users/${id}`).set(profile);
      await firestore
        .doc(`contactDetails/${id}`)
        .set(buildContactDetails({ ...profile, phone, email }));
      return { ...profile, id, email, phone };
    },

    async createCourse({ id = createUniqueId('course'), ...fields } = {}) {
      const course = { title: 'NORCET', description: '', active: true, ...fields };
      await firestore.doc(`courses/${id}`).set(course);
      return { ...course, id };
    },

    async createBatch({ name = 'Test batch', course, teachers = [] } = {}) {
      const { id: courseId, title: courseTitle } = course ?? (await factories.createCourse());
      const fields: Stored<Batch> = {
        courseId,
        courseTitle,
        name,
        teacherIds: teachers.map(teacher => teacher.id),
        teacherNames: Object.fromEntries(teachers.map(teacher => [teacher.id, teacher.name])),
        studentCount: 0,
      };
      const batch = { ...fields, id: createUniqueId('batch') };
      await firestore.doc(`batches/${batch.id}`).set(fields);
      await Promise.all(teachers.map(teacher => addMembership(batch, teacher.id)));
      return batch;
    },

    async enrolStudent(batch, student, enrolledAt) {
      await addEnrolments(batch, [student], enrolledAt);
      await addMembership(batch, student.id);
    },

    async createStudent(batch, fields) {
      const student = await factories.createUser('student', { ...getMembership(batch), ...fields });
      await addEnrolments(batch, [student]);
      return student;
    },

    async createStudents(batch, studentCount) {
      const students = Array.from({ length: studentCount }, (_, index) => ({
        id: createUniqueId('student'),
        ...buildTestProfile('student', getCurrentTime(), {
          name: `Student ${index + 1}`,
          ...getMembership(batch),
        }),
      }));
      await writeInBatches(firestore, students, (writeBatch, { id, ...profile }) => {
        const contactDetails = buildContactDetails({
          ...profile,
          phone: null,
          email: `${id}@lamplight.test`,
        });
        writeBatch.set(firestore.doc(`users/${id}`), profile);
        writeBatch.set(firestore.doc(`contactDetails/${id}`), contactDetails);
      });
      await addEnrolments(batch, students);
      return students;
    },

    async createClassroom() {
      const teacher = await factories.createUser('teacher');
      const batch = await factories.createBatch({ teachers: [teacher] });
      const student = await factories.createStudent(batch);
      return {
        batch: { ...batch, studentCount: 1 },
        teacher: { ...teacher, ...getMembership(batch) },
        student,
      };
    },
  };
  return factories;
}
