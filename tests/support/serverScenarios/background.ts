import { HOUR_MS, MINUTE_MS } from '@lamplight/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import { signRecordingCallback } from '../../../dev/fakes/liveRoom/recording';
import { areas } from '../../../functions/src/areas';
import { storeRecording } from '../../../functions/src/classes/receiveRecording';
import type { Dependencies } from '../../../functions/src/dependencies';
import { scheduleClass, startClass } from '../classFactory';
import { reportPayment } from '../fees';
import type { ScenarioContext } from './context';
import * as fixtures from './fixtures';

/** Stores the work for one run, and returns the function that does the run. */
type EndpointScenario = (context: ScenarioContext) => Promise<() => Promise<unknown>>;

interface TriggerEvent {
  params: Record<string, string>;
  data?: unknown;
}

/** The triggers and webhooks, by name. */
export function createEndpoints(dependencies: Dependencies): Record<string, unknown> {
  return Object.assign({}, ...areas.map(area => area.createEndpoints?.(dependencies)));
}

function prepareTrigger({ backend }: ScenarioContext, name: string, event: TriggerEvent) {
  const trigger = createEndpoints(backend)[name] as { run(event: TriggerEvent): Promise<unknown> };
  return () => trigger.run(event);
}

/** Returns the event of a change to the teacher's profile. */
async function updateTeacher({ backend, teacher }: ScenarioContext, changes: DocumentData) {
  const reference = backend.firestore.doc(`users/${teacher.id}`);
  const before = await reference.get();
  await reference.update(changes);
  return { params: { userId: teacher.id }, data: { before, after: await reference.get() } };
}

/** Each entry stores the work that is due at the sweep's next run. */
export const sweepScenarios: Record<string, (context: ScenarioContext) => Promise<unknown>> = {
  finalizeExpiredAttempts: context => fixtures.createAttemptedTest(context, 'in_progress'),
  async rankClosedTests(context) {
    const { closesAt } = await fixtures.createAttemptedTest(context);
    context.backend.clock.setTime(closesAt);
  },
  updatePerformance: fixtures.createRankedTest,
  async remindUpcomingSessions(context) {
    const { startAt } = await scheduleClass(context.backend, context);
    context.backend.clock.setTime(startAt - MINUTE_MS);
  },
  async closeOverdueSessions(context) {
    const { startAt } = await scheduleClass(context.backend, context);
    context.backend.clock.setTime(startAt + HOUR_MS);
  },
  async refreshParticipantCounts(context) {
    const { id } = await startClass(context.backend, context);
    await context.backend.invokeAs(context.student, 'joinSession', { sessionId: id });
  },
  finalizeEndedSessions: fixtures.createEndedClass,
  async deliverStalledEvents(context) {
    await fixtures.enqueueBatchEvent(context);
    context.backend.clock.advance(MINUTE_MS);
  },
};

export const endpointScenarios: Record<string, EndpointScenario> = {
  async propagateName(context) {
    const event = await updateTeacher(context, { name: 'Meera Menon' });
    return prepareTrigger(context, 'propagateName', event);
  },
  async onChatMemberUpdated(context) {
    const event = await updateTeacher(context, { name: 'Meera Pillai' });
    return prepareTrigger(context, 'onChatMemberUpdated', event);
  },
  async onMessageCreated(context) {
    const { messageId } = await fixtures.storeParentMessage(context);
    return prepareTrigger(context, 'onMessageCreated', { params: { messageId } });
  },
  async onNotificationEventCreated(context) {
    const eventId = await fixtures.enqueueBatchEvent(context);
    return prepareTrigger(context, 'onNotificationEventCreated', { params: { eventId } });
  },
  async onSubmissionWritten(context) {
    const { id } = await fixtures.storeSubmission(context);
    const after = await context.backend.firestore.doc(`submissions/${id}`).get();
    const event = { params: { submissionId: id }, data: { after } };
    return prepareTrigger(context, 'onSubmissionWritten', event);
  },
  async onDoubtCreated(context) {
    const doubtId = await fixtures.storeDoubt(context);
    return prepareTrigger(context, 'onDoubtCreated', { params: { doubtId } });
  },
  async onDoubtReplyCreated(context) {
    const { backend, batch, teacher, student } = context;
    const { id } = await backend.firestore.collection('doubtReplies').add({
      doubtId: await fixtures.storeDoubt(context),
      batchId: batch.id,
      studentId: student.id,
      authorId: teacher.id,
      text: 'Divide by the drop factor.',
      createdAt: new Date(),
    });
    return prepareTrigger(context, 'onDoubtReplyCreated', { params: { replyId: id } });
  },
  async receiveRecording(context) {
    const { roomName } = await fixtures.createEndedClass(context);
    const { body, headers } = signRecordingCallback({ roomName, recordingUrl: 'memory://class' });
    return () => storeRecording(context.backend, { rawBody: Buffer.from(body), headers });
  },
  async receivePayment(context) {
    const order = await fixtures.createOrder(context);
    return () => reportPayment(context.backend, 'succeeded', order);
  },
};
