import {
  getScheduledEnd,
  MINUTE_MS,
  type ClassSession,
  type Enrolment,
  type UserProfile,
} from '@lamplight/domain';
import { Timestamp } from 'firebase-admin/firestore';
import {
  buildAttendance,
  getAttendanceReference,
} from '../../functions/src/classes/attendanceDocuments';
import { finalizeEndedSessions } from '../../functions/src/classes/finalizeEndedSessions';
import { storeRecording } from '../../functions/src/classes/receiveRecording';
import { listDocuments } from '../../functions/src/common/documents';
import { writeInBatches } from '../../functions/src/common/writeInBatches';
import { signRecordingCallback } from '../fakes/liveRoom/recording';
import { TEST_LOGINS } from '../testLogins';
import type { SeedContext } from './types';

export type Student = Pick<UserProfile, 'id' | 'name'>;

/** Every sixth student of a roster misses about half of the classes. */
const IRREGULAR_STUDENT_PERIOD = 6;
/** The minutes that Asha spent in some of her classes, by class index. She sat through the rest. */
const ASHA_MINUTES_BY_CLASS_INDEX: Record<number, number> = { 3: 0, 8: 18, 10: 47 };

export async function listStudents(context: SeedContext, batchId: string): Promise<Student[]> {
  const enrolments = await listDocuments<Enrolment>(
    context.firestore.collection('enrolments').where('batchId', '==', batchId),
  );
  return enrolments.map(({ studentId, studentName }) => ({ id: studentId, name: studentName }));
}

function pickMinutes({ random }: SeedContext, durationMin: number, studentIndex: number): number {
  const isIrregular = studentIndex % IRREGULAR_STUDENT_PERIOD === 1;
  if (random.getFraction() < (isIrregular ? 0.5 : 0.92)) {
    return durationMin - random.getInteger(0, 12);
  }
  return random.pickItem([0, 0, random.getInteger(3, 25)]);
}

/** Takes `session` from scheduled to recorded, at its own time. */
export async function holdClass(
  context: SeedContext,
  session: ClassSession,
  classIndex: number,
  recordingUrl: string,
): Promise<void> {
  const { firestore, clock, invokeAs } = context;
  const { id: sessionId, startAt, durationMin, roomName } = session;
  const teacher = { id: session.teacherId, role: 'teacher' };
  clock.setTime(startAt);
  await invokeAs(teacher, 'startSession', { sessionId });

  const stays = (await listStudents(context, session.batchId)).map((student, studentIndex) => ({
    student,
    minutes:
      student.id === TEST_LOGINS.asha.id
        ? (ASHA_MINUTES_BY_CLASS_INDEX[classIndex] ?? durationMin)
        : pickMinutes(context, durationMin, studentIndex),
  }));
  await writeInBatches(
    firestore,
    stays.filter(({ minutes }) => minutes > 0),
    (writeBatch, { student, minutes }) =>
      writeBatch.set(getAttendanceReference(firestore, sessionId, student.id), {
        ...buildAttendance(session, student),
        joinedAt: startAt,
        lastSeenAt: Timestamp.fromMillis(startAt + minutes * MINUTE_MS),
      }),
  );

  clock.setTime(getScheduledEnd(session));
  await invokeAs(teacher, 'endSession', { sessionId });
  // The fake's closeRoom would deliver a recording later, through the Functions emulator.
  await finalizeEndedSessions({
    ...context,
    liveRoomProvider: { ...context.liveRoomProvider, closeRoom: async () => undefined },
  });
  const { body, headers } = signRecordingCallback({ roomName, recordingUrl });
  await storeRecording(context, { rawBody: Buffer.from(body), headers });
}
