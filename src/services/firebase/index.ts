import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createFunctionCaller, type CallFunction } from './callables';
import type { FirebaseClient } from './client';
import { createAuthService, type AuthService } from './auth';
import { createUserService, type UserService } from './users';
import { createBatchService, type BatchService } from './batches';
import { createPeopleService, type PeopleService } from './people';
import { createTestDraftService, type TestDraftService } from './testDrafts';
import { createTestService, type TestService } from './tests';
import { createAttemptService, type AttemptService } from './attempts';
import { createTestReportService, type TestReportService } from './testReports';
import { createPerformanceService, type PerformanceService } from './performance';
import { createSessionService, type SessionService } from './sessions';
import { createAttendanceService, type AttendanceService } from './attendance';
import { createHandRaiseService, type HandRaiseService } from './handRaises';
import { createPlaybackPositionService, type PlaybackPositionService } from './playbackPositions';
import { createNotificationService, type NotificationService } from './notifications';
import { createAnnouncementService, type AnnouncementService } from './announcements';
import { createMaterialService, type MaterialService } from './materials';
import { createAssignmentService, type AssignmentService } from './assignments';
import { createDoubtService, type DoubtService } from './doubts';
import { createParentLinkService, type ParentLinkService } from './parentLinks';
import { createChatService, type ChatService } from './chat';
import { createInvoiceService, type InvoiceService } from './invoices';
import { createDeletionRequestService, type DeletionRequestService } from './deletionRequests';

export interface FirebaseServices {
  callFunction: CallFunction;
  /** Replaces a connection that may be stale, without waiting for Firestore's retry backoff. */
  reconnectDatabase(): Promise<void>;
  auth: AuthService;
  users: UserService;
  batches: BatchService;
  people: PeopleService;
  testDrafts: TestDraftService;
  tests: TestService;
  attempts: AttemptService;
  testReports: TestReportService;
  performance: PerformanceService;
  sessions: SessionService;
  attendance: AttendanceService;
  handRaises: HandRaiseService;
  playbackPositions: PlaybackPositionService;
  notifications: NotificationService;
  announcements: AnnouncementService;
  materials: MaterialService;
  assignments: AssignmentService;
  doubts: DoubtService;
  parentLinks: ParentLinkService;
  chat: ChatService;
  invoices: InvoiceService;
  deletionRequests: DeletionRequestService;
}

export function createFirebaseServices(client: FirebaseClient): FirebaseServices {
  return {
    callFunction: createFunctionCaller(client),
    async reconnectDatabase() {
      await disableNetwork(client.firestore);
      await enableNetwork(client.firestore);
    },
    auth: createAuthService(client),
    users: createUserService(client),
    batches: createBatchService(client),
    people: createPeopleService(client),
    testDrafts: createTestDraftService(client),
    tests: createTestService(client),
    attempts: createAttemptService(client),
    testReports: createTestReportService(client),
    performance: createPerformanceService(client),
    sessions: createSessionService(client),
    attendance: createAttendanceService(client),
    handRaises: createHandRaiseService(client),
    playbackPositions: createPlaybackPositionService(client),
    notifications: createNotificationService(client),
    announcements: createAnnouncementService(client),
    materials: createMaterialService(client),
    assignments: createAssignmentService(client),
    doubts: createDoubtService(client),
    parentLinks: createParentLinkService(client),
    chat: createChatService(client),
    invoices: createInvoiceService(client),
    deletionRequests: createDeletionRequestService(client),
  };
}
