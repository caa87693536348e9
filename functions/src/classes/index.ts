import { createWebhookEndpoint } from '../common/createWebhookEndpoint';
import type { FunctionArea } from '../common/types';
import { cancelSessions, updateSessions } from './changeSessions';
import { finalizeEndedSessions } from './finalizeEndedSessions';
import { answerHand, endSession, startSession } from './hostSession';
import { joinSession } from './joinSession';
import { listSessionClashes } from './listSessionClashes';
import { storeRecording } from './receiveRecording';
import { renameSession } from './renameSession';
import { scheduleSessions } from './scheduleSessions';
import {
  closeOverdueSessions,
  refreshParticipantCounts,
  remindUpcomingSessions,
} from './sessionSweeps';

export const classArea: FunctionArea = {
  callables: {
    scheduleSessions,
    listSessionClashes,
    updateSessions,
    cancelSessions,
    renameSession,
    startSession,
    joinSession,
    endSession,
    answerHand,
  },
  sweeps: {
    remindUpcomingSessions,
    closeOverdueSessions,
    refreshParticipantCounts,
    finalizeEndedSessions,
  },
  createEndpoints: dependencies => ({
    receiveRecording: createWebhookEndpoint(callback => storeRecording(dependencies, callback)),
  }),
};
