import { signInAsUser } from '../../dev/emulatorClient';
import { getFirstResult } from '../support/getFirstResult';
import { expectErrorCode, setUpBackend } from '../support/integration';

const backend = setUpBackend();

it("does not give the next user a document from the last user's reads", async () => {
  const { batch, student } = await backend.createClassroom();
  const nextUser = await backend.createUser('student');
  const { auth, batches, firebaseClient } = await backend.signIn(student);
  await getFirstResult(batches.subscribeToBatch(batch.id));

  await auth.signOut();
  await signInAsUser(firebaseClient, nextUser.id);

  await expectErrorCode(getFirstResult(batches.subscribeToBatch(batch.id)), 'permission_denied');
});
