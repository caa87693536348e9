import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { isStaffRole, type Role, type UserProfile } from '@lamplight/domain';
import {
  deleteDoc,
  doc,
  setDoc,
  setLogLevel,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import { buildTestProfile } from './factories';
import { clearDocuments, createUniqueId, readRules } from './testProject';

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
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: createUniqueId('demo-rules'),
      firestore: { rules: readRules() },
    });
  });
  afterEach(() => clearDocuments(environment.projectId));
  afterAll(() => environment.cleanup());

  function seedDocument(path: string, data: DocumentData): Promise<void> {
    return environment.withSecurityRulesDisabled(context =>
      setDoc(doc(context.firestore(), path), data),
    );
  }

  return {
    seedDocument,
    deleteDocument: path =>
      environment.withSecurityRulesDisabled(context => deleteDoc(doc(context.firestore(), path))),
    async signInAs(
      role,
      { id = role, ...fields } = {},
      claims = isStaffRole(role) ? { role } : {},
    ) {
      await seedDocument(`users/${id}`, buildTestProfile(role, Date.now(), fields));
      return environment.authenticatedContext(id, claims).firestore();
    },
    signInWithoutProfile: userId => environment.authenticatedContext(userId).firestore(),
    getSignedOutClient: () => environment.unauthenticatedContext().firestore(),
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
