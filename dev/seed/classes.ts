import {
  DAY_MS,
  getIndiaDayStart,
  getParticipationId,
  getRecordingPositionKey,
  getScheduledEnd,
  HOUR_MS,
  MINUTE_MS,
  type ClassSchedule,
  type ClassSession,
} from '@lamplight/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { getAttendanceReference } from '../../functions/src/classes/attendanceDocuments';
import { getSessionReference } from '../../functions/src/classes/sessions';
import { getDocument, listDocuments } from '../../functions/src/common/documents';
import { writeInBatches } from '../../functions/src/common/writeInBatches';
import { simulateParticipants } from '../fakes/liveRoom/controls';
import { SAMPLE_DURATION_SECONDS, storeSampleRecording } from '../fakes/liveRoom/recording';
import { readStackAddress } from '../stack/environment';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { holdClass, listStudents, type Student } from './classHistory';
import classTopics from './classTopics.json';
import { EVENING_BATCH_ID, MORNING_BATCH_ID } from './constants';
import type { SeedContext } from './types';

const HISTORY_MS = 28 * DAY_MS;
const LIVE_ELAPSED_MS = 24 * MINUTE_MS;
const LIVE_CLASSMATE_COUNT = 32;
const RAISED_HAND_COUNT = 3;

type ScheduleFields = Pick<ClassSchedule, 'batchId' | 'title' | 'startAt'> & Partial<ClassSchedule>;

async function scheduleClass(
  { firestore, invokeAs }: SeedContext,
  teacher: TestLogin,
  requestId: string,
  fields: ScheduleFields,
): Promise<ClassSession> {
  const defaults = { isSpecial: false, durationMin: 60, isWeekly: false, isoWeekdays: [] };
  const { firstSessionId } = await invokeAs(teacher, 'scheduleSessions', {
    requestId,
    schedule: { ...defaults, lastDayAt: fields.startAt, ...fields },
  });
  return getDocument(getSessionReference(firestore, firstSessionId));
}

/** Schedules a series that began four weeks ago, and holds its classes up to now. */
async function seedSeries(
  context: SeedContext,
  teacher: TestLogin,
  seriesId: keyof typeof classTopics,
  fields: Omit<ScheduleFields, 'startAt'> & { startHour: number },
): Promise<void> {
  const { firestore, now, clock } = context;
  const firstDayStart = getIndiaDayStart(now - HISTORY_MS);
  clock.setTime(firstDayStart);
  await scheduleClass(context, teacher, seriesId, {
    ...fields,
    startAt: firstDayStart + fields.startHour * HOUR_MS,
    isWeekly: true,
    lastDayAt: now + HISTORY_MS,
  });

  const recordingUrl = await storeSampleRecording(readStackAddress(), seriesId);
  const sessions = await listDocuments<ClassSession>(
    firestore.collection('sessions').where('seriesId', '==', seriesId),
  );
  for (const [index, session] of sessions.sort((a, b) => a.startAt - b.startAt).entries()) {
    const title = classTopics[seriesId][index] ?? session.title;
    await getSessionReference(firestore, session.id).update({ title });
    if (getScheduledEnd(session) < now) {
      await holdClass(context, { ...session, title }, index, recordingUrl);
    }
  }
}

/** Keeps only the latest recording's notification, so that the feeds are not all history. */
async function removeOldNotificationEvents({ firestore, now }: SeedContext): Promise<void> {
  const events = await firestore
    .collection('notificationEvents')
    .where('content.kind', 'in', ['class_scheduled', 'class_live', 'recording_ready'])
    .get();
  const oldEvents = events.docs.filter(
    event =>
      event.get('content.kind') !== 'recording_ready' || event.get('createdAt') < now - 3 * DAY_MS,
  );
  await writeInBatches(firestore, oldEvents, (writeBatch, { ref }) => writeBatch.delete(ref));
}

/** Asha has watched the recording of one class that she missed, and part of the latest. */
async function seedPlaybackPositions({ firestore, now }: SeedContext): Promise<void> {
  const positions = [
    { sessionId: 'morning-8', positionSeconds: SAMPLE_DURATION_SECONDS },
    { sessionId: 'morning-11', positionSeconds: 45 },
  ];
  await writeInBatches(firestore, positions, (writeBatch, { sessionId, positionSeconds }) =>
    writeBatch.set(
      firestore.doc(
        `users/${TEST_LOGINS.asha.id}/playbackPositions/${getRecordingPositionKey(sessionId)}`,
      ),
      { positionSeconds, durationSeconds: SAMPLE_DURATION_SECONDS, updatedAt: now },
    ),
  );
}

async function seedRaisedHands(
  { firestore, now }: SeedContext,
  session: ClassSession,
  students: Student[],
): Promise<void> {
  await writeInBatches(firestore, [...students.entries()], (writeBatch, [index, { id, name }]) =>
    writeBatch.set(firestore.doc(`handRaises/${getParticipationId(session.id, id)}`), {
      sessionId: session.id,
      batchId: session.batchId,
      studentId: id,
      studentName: name,
      raisedAt: Timestamp.fromMillis(now - (students.length - index) * MINUTE_MS),
      state: 'raised',
    }),
  );
}

async function seedLiveClass(context: SeedContext): Promise<void> {
  const { firestore, now, clock, invokeAs } = context;
  const { meera, asha, zoya } = TEST_LOGINS;
  const startAt = Math.floor((now - LIVE_ELAPSED_MS) / MINUTE_MS) * MINUTE_MS;
  clock.setTime(startAt - 2 * DAY_MS);
  const session = await scheduleClass(context, meera, 'shock', {
    batchId: MORNING_BATCH_ID,
    title: 'Shock: types and first response',
    startAt,
  });
  clock.setTime(startAt);
  await invokeAs(meera, 'startSession', { sessionId: session.id });

  const classmates = (await listStudents(context, MORNING_BATCH_ID))
    .filter(({ id }) => id !== asha.id && id !== zoya.id)
    .slice(0, LIVE_CLASSMATE_COUNT);
  for (const student of [...classmates, asha]) {
    await invokeAs(student, 'joinSession', { sessionId: session.id });
  }
  await getAttendanceReference(firestore, session.id, asha.id).update({
    lastSeenAt: Timestamp.fromMillis(now - 2 * MINUTE_MS),
    isPresent: false,
  });
  await seedRaisedHands(context, session, classmates.slice(0, RAISED_HAND_COUNT));
  await simulateParticipants(readStackAddress(), session, classmates);
}

export async function seedClasses(context: SeedContext): Promise<void> {
  const { now, clock } = context;
  const { meera, anita } = TEST_LOGINS;
  await seedSeries(context, meera, 'morning', {
    batchId: MORNING_BATCH_ID,
    title: 'Medical-surgical nursing',
    startHour: 9,
    isoWeekdays: [1, 3, 5],
  });
  await seedSeries(context, anita, 'evening', {
    batchId: EVENING_BATCH_ID,
    title: 'Midwifery and child health',
    startHour: 18,
    isoWeekdays: [2, 4],
  });
  await removeOldNotificationEvents(context);
  await seedPlaybackPositions(context);
  await seedLiveClass(context);

  const tomorrowStart = getIndiaDayStart(now) + DAY_MS;
  clock.setTime(now - 5 * HOUR_MS);
  await scheduleClass(context, anita, 'labour', {
    batchId: MORNING_BATCH_ID,
    title: 'Stages of labour',
    startAt: tomorrowStart + 16 * HOUR_MS,
  });
  await scheduleClass(context, meera, 'discussion', {
    batchId: MORNING_BATCH_ID,
    title: 'Mock test discussion',
    isSpecial: true,
    startAt: tomorrowStart + 19 * HOUR_MS,
    durationMin: 45,
  });
  // Anita can start this class as soon as the app opens.
  await scheduleClass(context, anita, 'revision', {
    batchId: EVENING_BATCH_ID,
    title: 'Rapid revision: newborn care',
    isSpecial: true,
    startAt: Math.ceil(now / (5 * MINUTE_MS) + 1) * 5 * MINUTE_MS,
    durationMin: 90,
  });
}
