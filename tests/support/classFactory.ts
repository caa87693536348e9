import {
  HOUR_MS,
  MAX_PARTICIPANT_COUNT,
  type Attendance,
  type Batch,
  type ClassSchedule,
  type ClassSession,
  type UserProfile,
} from '@lamplight/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { waitUntil } from '../../dev/waitUntil';
import {
  buildAttendance,
  getAttendanceReference,
  toAttendance,
} from '../../functions/src/classes/attendanceDocuments';
import { getDocument } from '../../functions/src/common/documents';
import { writeInBatches } from '../../functions/src/common/writeInBatches';
import type { Backend } from './backend';
import type { Classroom } from './factories';
import { createUniqueId } from './testProject';

type Host = Pick<Classroom, 'batch' | 'teacher'>;

/** A single 60-minute class, one hour from now, unless `fields` says otherwise. */
export function buildSchedule(
  backend: Backend,
  batchId: string,
  fields: Partial<ClassSchedule> = {},
): ClassSchedule {
  const startAt = fields.startAt ?? backend.getCurrentTime() + HOUR_MS;
  return {
    batchId,
    title: 'Fluids and electrolytes',
    isSpecial: false,
    startAt,
    durationMin: 60,
    isWeekly: false,
    isoWeekdays: [],
    lastDayAt: startAt,
    ...fields,
  };
}

export function getSession({ firestore }: Backend, sessionId: string): Promise<ClassSession> {
  return getDocument(firestore.doc(`sessions/${sessionId}`));
}

/** Returns the first class. */
export async function scheduleClass(
  backend: Backend,
  { batch, teacher }: Host,
  fields?: Partial<ClassSchedule>,
): Promise<ClassSession> {
  const { firstSessionId } = await backend.invokeAs(teacher, 'scheduleSessions', {
    requestId: createUniqueId('class'),
    schedule: buildSchedule(backend, batch.id, fields),
  });
  return getSession(backend, firstSessionId);
}

/** Schedules a class for the current time and starts it. */
export async function startClass(
  backend: Backend,
  host: Host,
  fields?: Partial<ClassSchedule>,
): Promise<ClassSession> {
  const { id } = await scheduleClass(backend, host, {
    startAt: backend.getCurrentTime(),
    ...fields,
  });
  await backend.invokeAs(host.teacher, 'startSession', { sessionId: id });
  return getSession(backend, id);
}

/** Joins at once. Resolves to the outcome of each student's request, in order. */
export function joinClass(
  backend: Backend,
  sessionId: string,
  students: { id: string }[],
): Promise<string[]> {
  return Promise.all(
    students.map(student =>
      backend.invokeAs(student, 'joinSession', { sessionId }).then(
        () => 'admitted',
        error => error.code,
      ),
    ),
  );
}

export async function findAttendance(
  { firestore }: Backend,
  sessionId: string,
  studentId: string,
): Promise<Attendance | null> {
  return toAttendance(await getAttendanceReference(firestore, sessionId, studentId).get());
}

/** The content of each queued notification of `kind`. */
export async function listNotificationContents(
  { firestore }: Backend,
  kind: string,
): Promise<unknown[]> {
  const events = await firestore
    .collection('notificationEvents')
    .where('content.kind', '==', kind)
    .get();
  return events.docs.map(event => event.get('content'));
}

/** For the stack backend, whose sweeps and fake vendor take the class to `recorded`. */
export async function recordClass(
  backend: Backend,
  host: Host,
  fields?: Partial<ClassSchedule>,
): Promise<ClassSession> {
  const { id } = await startClass(backend, host, fields);
  await backend.invokeAs(host.teacher, 'endSession', { sessionId: id });
  return waitUntil(async () => {
    const session = await getSession(backend, id);
    return session.status === 'recorded' ? session : null;
  });
}

/** Stores new students as present. The default leaves room for the host only. */
export async function fillRoom(
  backend: Backend,
  batch: Batch,
  session: ClassSession,
  studentCount = MAX_PARTICIPANT_COUNT - 1,
): Promise<UserProfile[]> {
  const { firestore } = backend;
  const students = await backend.createStudents(batch, studentCount);
  await writeInBatches(firestore, students, (writeBatch, student) =>
    writeBatch.set(getAttendanceReference(firestore, session.id, student.id), {
      ...buildAttendance(session, student),
      joinedAt: session.startedAt,
      lastSeenAt: FieldValue.serverTimestamp(),
      queuedAt: FieldValue.serverTimestamp(),
      isPresent: true,
    }),
  );
  return students;
}
