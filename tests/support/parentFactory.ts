import type { UserProfile } from '@lamplight/domain';
import type { InvokeAs } from '../../dev/directInvoker';
import type { Factories, TestUser } from './factories';

export interface LinkedParent {
  parent: TestUser;
  /** Revokes the parent's link to `ward`, as an admin. */
  unlinkWard(ward: UserProfile): Promise<void>;
}

/** Creates a parent, and links them to each of `wards` through the callables. */
export async function createLinkedParent(
  backend: Factories & { invokeAs: InvokeAs },
  wards: UserProfile[],
  fields?: Partial<TestUser>,
): Promise<LinkedParent> {
  const admin = await backend.createUser('admin');
  const parent = await backend.createUser('parent', fields);
  const codesByWardId: Record<string, string> = {};
  for (const ward of wards) {
    const { code } = await backend.invokeAs(admin, 'issueLinkCode', { studentId: ward.id });
    await backend.invokeAs(parent, 'redeemLinkCode', { code });
    codesByWardId[ward.id] = code;
  }
  return {
    parent,
    unlinkWard: ward =>
      backend.invokeAs(admin, 'revokeParentLink', { code: codesByWardId[ward.id]! }),
  };
}
