import type { UserProfile } from '@lamplight/domain';
import type { Backend, IsolatedBackend } from '../backend';
import type { Classroom } from '../factories';
import { createLinkedParent } from '../parentFactory';

export type Member = Pick<UserProfile, 'id' | 'name' | 'role'>;

/** A batch with one user of each role. `parent` is linked to `student`. */
export interface BatchMembers extends Classroom {
  admin: Member;
  parent: Member;
}

/** What a scenario builds on. A scenario adds documents with unique IDs, so it can be repeated. */
export interface ScenarioContext extends BatchMembers {
  backend: IsolatedBackend;
}

export async function createBatchMembers(backend: Backend): Promise<BatchMembers> {
  const { batch, teacher, student } = await backend.createClassroom();
  const { parent } = await createLinkedParent(backend, [student]);
  return { batch, teacher, student, parent, admin: await backend.createUser('admin') };
}
