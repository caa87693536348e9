import { isStaffRole, type Role, type UserProfile } from '@lamplight/domain';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getFirestore,
  setDoc,
  setLogLevel,
  type DocumentData,
  type EmulatorMockTokenOptions,
  type Firestore,
} from 'firebase/firestore';
import { getPort } from '../../dev/addresses';
import { readStackAddress } from '../../dev/stack/environment';
import { buildTestProfile } from './factories';
import { clearDocuments, createUniqueId, loadRules } from './testProject';

/** The emulator applies no rules to this token. */
const OWNER_TOKEN = 'owner';

export interface RulesHarness {
  /** Writes a document as the server does, past the rules. */
  seedDocument(path: string, data: DocumentData): Promise<void>;
  deleteDocument(path: string): Promise<void>;
  /**
   * Stores a profile, and returns a client that is signed in as its user. The user ID defaults to
   * `role`, and `claims` to those that the server grants to the role.
   */
  signInAs(role: Role, profile?: Partial<UserProfile>, claims?: object): Promise<Firestore>;
  signInWithoutProfile(userId: string): Firestore;
  getSignedOutClient(): Firestore;
}

/** Call at the top of a test file. Loads firestore.rules, and clears the data after each test. */
export function setUpRules(): RulesHarness {
  const projectId = createUniqueId('demo-rules');
  // Creating a client takes longer than most tests, so each identity has one for the whole file.
  const clients = new Map<string, Firestore>();

  function getClient(mockUserToken?: EmulatorMockTokenOptions | typeof OWNER_TOKEN): Firestore {
    const appName = JSON.stringify([projectId, mockUserToken]);
    if (!clients.has(appName)) {
      const address = readStackAddress();
      const firestore = getFirestore(initializeApp({ projectId }, appName));
      connectFirestoreEmulator(firestore, address.host, getPort(address, 'firestore'), {
        mockUserToken,
      });
      clients.set(appName, firestore);
    }
    return clients.get(appName)!;
  }

  function seedDocument(path: string, data: DocumentData): Promise<void> {
    return setDoc(doc(getClient(OWNER_TOKEN), path), data);
  }

  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('silent');
    await loadRules(projectId);
  });
  afterEach(() => clearDocuments(projectId));
  afterAll(() => Promise.all([...clients.values()].map(({ app }) => deleteApp(app))));

  return {
    seedDocument,
    deleteDocument: path => deleteDoc(doc(getClient(OWNER_TOKEN), path)),
    async signInAs(
      role,
      { id = role, ...fields } = {},
      claims = isStaffRole(role) ? { role } : {},
    ) {
      await seedDocument(`users/${id}`, buildTestProfile(role, Date.now(), fields));
      return getClient({ ...claims, sub: id });
    },
    signInWithoutProfile: userId => getClient({ sub: userId }),
    getSignedOutClient: () => getClient(),
  };
}

export async function expectAllowed(operation: Promise<unknown>): Promise<void> {
  await expect(operation.then(() => 'allowed')).resolves.toBe('allowed');
}

export async function expectDenied(operation: Promise<unknown>): Promise<void> {
  await expect(operation.then(() => 'allowed')).rejects.toMatchObject({
    code: 'permission-denied',
  });
}
