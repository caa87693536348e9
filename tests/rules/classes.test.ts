import { HOUR_MS, MAX_HEARTBEAT_GAP_MS, SECOND_MS } from '@lamplight/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const rules = setUpRules();

const USERS = {
  owner: ['student', { id: 'asha', name: 'Asha', batchIds: ['morning'] }],
  classmate: ['student', { id: 'zoya', name: 'Zoya', batchIds: ['morning'] }],
  'student of another batch': ['student', { batchIds: ['evening'] }],
  'batch teacher': ['teacher', { batchIds: ['morning'] }],
  'teacher of another batch': ['teacher', { batchIds: ['evening'] }],
  'linked parent': ['parent', { wardIds: ['asha'], wardBatchIds: ['morning'] }],
  'unlinked parent': ['parent', {}],
  admin: ['admin', {}],
};
const OWNER_KEYS = { sessionId: 'shock', batchId: 'morning', studentId: 'asha' };
const SESSION_PATH = 'sessions/shock';
const ATTENDANCE_PATH = 'attendance/shock_asha';

function signIn(userName) {
  return rules.signInAs(...USERS[userName]);
}

function seedAttendance(fields = {}) {
  const presence = { isPresent: true, lastSeenAt: Timestamp.now(), minutes: 0 };
  return rules.seedDocument(ATTENDANCE_PATH, { ...OWNER_KEYS, ...presence, ...fields });
}

/** Tests every user: `readerNames` can read `path`, and the others cannot. */
function testReaders(path, readerNames) {
  test.each(readerNames)('allows a read by the %s', async userName => {
    await expectAllowed(getDoc(doc(await signIn(userName), path)));
  });

  const otherNames = Object.keys(USERS).filter(userName => !readerNames.includes(userName));
  test.each(otherNames)('denies a read by the %s', async userName => {
    await expectDenied(getDoc(doc(await signIn(userName), path)));
  });
}

beforeEach(async () => {
  await rules.seedDocument(SESSION_PATH, { batchId: 'morning', status: 'live' });
  await seedAttendance();
});

describe('sessions', () => {
  testReaders(SESSION_PATH, ['owner', 'classmate', 'batch teacher', 'linked parent']);

  test("denies a query that includes another batch's classes", async () => {
    const sessions = collection(await signIn('owner'), 'sessions');
    await expectDenied(getDocs(query(sessions, where('batchId', 'in', ['morning', 'evening']))));
  });

  test('denies a status change by the batch teacher', async () => {
    const firestore = await signIn('batch teacher');
    await expectDenied(updateDoc(doc(firestore, SESSION_PATH), { status: 'recorded' }));
  });
});

describe('attendance', () => {
  async function sendHeartbeat(userName, fields = {}) {
    const reference = doc(await signIn(userName), ATTENDANCE_PATH);
    return updateDoc(reference, { lastSeenAt: serverTimestamp(), ...fields });
  }

  testReaders(ATTENDANCE_PATH, ['owner', 'batch teacher', 'linked parent']);

  test("allows the owner's heartbeat", async () => {
    await expectAllowed(sendHeartbeat('owner'));
  });

  test("allows the owner's leave", async () => {
    await expectAllowed(sendHeartbeat('owner', { isPresent: false }));
  });

  test.each(['classmate', 'batch teacher', 'linked parent'])(
    'denies a heartbeat by the %s',
    async userName => {
      await expectDenied(sendHeartbeat(userName));
    },
  );

  test('denies a heartbeat after MAX_HEARTBEAT_GAP_MS', async () => {
    const lastSeenAt = Timestamp.fromMillis(Date.now() - MAX_HEARTBEAT_GAP_MS - SECOND_MS);
    await seedAttendance({ lastSeenAt });
    await expectDenied(sendHeartbeat('owner'));
  });

  test('denies a heartbeat that reopens an ended interval', async () => {
    await seedAttendance({ isPresent: false });
    await expectDenied(sendHeartbeat('owner', { isPresent: true }));
  });

  test('denies a lastSeenAt other than request.time', async () => {
    const lastSeenAt = Timestamp.fromMillis(Date.now() + HOUR_MS);
    await expectDenied(sendHeartbeat('owner', { lastSeenAt }));
  });

  test('denies a change of minutes', async () => {
    await expectDenied(sendHeartbeat('owner', { minutes: 60 }));
  });

  test('denies creation by a student', async () => {
    const reference = doc(await signIn('classmate'), 'attendance/shock_zoya');
    const fields = { studentId: 'zoya', isPresent: true, lastSeenAt: serverTimestamp() };
    await expectDenied(setDoc(reference, { ...OWNER_KEYS, ...fields }));
  });

  test('denies deletion by the owner', async () => {
    await expectDenied(deleteDoc(doc(await signIn('owner'), ATTENDANCE_PATH)));
  });
});

describe('handRaises', () => {
  const HAND_PATH = 'handRaises/shock_asha';
  const HAND = { ...OWNER_KEYS, studentName: 'Asha', raisedAt: serverTimestamp(), state: 'raised' };

  async function raiseHand(userName, fields = {}, path = HAND_PATH) {
    return setDoc(doc(await signIn(userName), path), { ...HAND, ...fields });
  }

  async function setHandState(userName, state) {
    return updateDoc(doc(await signIn(userName), HAND_PATH), { state });
  }

  test('allows a raise by a student in the room', async () => {
    await expectAllowed(raiseHand('owner'));
  });

  test("denies a raise in another student's name", async () => {
    await expectDenied(raiseHand('classmate'));
  });

  test('denies a raise by a student who is not in the room', async () => {
    await seedAttendance({ isPresent: false });
    await expectDenied(raiseHand('owner'));
  });

  test('denies a raise after the class has ended', async () => {
    await rules.seedDocument(SESSION_PATH, { batchId: 'morning', status: 'ended' });
    await expectDenied(raiseHand('owner'));
  });

  test('denies a second hand under another ID', async () => {
    await expectDenied(raiseHand('owner', {}, 'handRaises/second'));
  });

  test.each([
    ['a backdated raisedAt', { raisedAt: Timestamp.fromMillis(0) }],
    ["a studentName other than the profile's", { studentName: 'Teacher' }],
    ['an unknown key', { priority: 1 }],
  ])('denies a raise with %s', async (_, fields) => {
    await expectDenied(raiseHand('owner', fields));
  });

  test('allows a new raise after an answer', async () => {
    await rules.seedDocument(HAND_PATH, { ...HAND, state: 'answered' });
    await expectAllowed(raiseHand('owner'));
  });

  test('denies a new raise that keeps the earlier raisedAt', async () => {
    await rules.seedDocument(HAND_PATH, { ...HAND, state: 'lowered' });
    await expectDenied(setHandState('owner', 'raised'));
  });

  describe('when raised', () => {
    beforeEach(() => rules.seedDocument(HAND_PATH, HAND));

    testReaders(HAND_PATH, ['owner', 'batch teacher']);

    test('allows the owner to lower it', async () => {
      await expectAllowed(setHandState('owner', 'lowered'));
    });

    test('denies a repeated raise', async () => {
      await expectDenied(raiseHand('owner'));
    });

    test('denies lowering by a classmate', async () => {
      await expectDenied(setHandState('classmate', 'lowered'));
    });

    test.each(['owner', 'batch teacher'])('denies state answered from the %s', async userName => {
      await expectDenied(setHandState(userName, 'answered'));
    });
  });
});

describe('playbackPositions', () => {
  const POSITION_PATH = 'users/asha/playbackPositions/recording-shock';
  const POSITION = { positionSeconds: 12.5, durationSeconds: 60, updatedAt: 1000 };

  async function savePosition(userName, fields = {}) {
    return setDoc(doc(await signIn(userName), POSITION_PATH), { ...POSITION, ...fields });
  }

  beforeEach(() => rules.seedDocument(POSITION_PATH, POSITION));

  testReaders(POSITION_PATH, ['owner']);

  test('allows a later position from the owner', async () => {
    await expectAllowed(savePosition('owner', { updatedAt: Date.now() }));
  });

  test('denies a position from a classmate', async () => {
    await expectDenied(savePosition('classmate'));
  });

  test.each([
    ['an updatedAt before the stored one', { updatedAt: 999 }],
    ['an updatedAt in the future', { updatedAt: Date.now() + HOUR_MS }],
    ['positionSeconds above durationSeconds', { positionSeconds: 61 }],
    ['an unknown key', { note: 'text' }],
  ])('denies %s', async (_, fields) => {
    await expectDenied(savePosition('owner', fields));
  });
});
