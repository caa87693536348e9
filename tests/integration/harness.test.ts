import { doc, getDoc } from 'firebase/firestore';
import { expectErrorCode, setUpBackend } from '../support/integration';

const backend = setUpBackend();

describe('a client of the test backend', () => {
  it('reads what the rules allow', async () => {
    const { batch, teacher } = await backend.createClassroom();
    const { firebaseClient } = await backend.signIn(teacher);

    const snapshot = await getDoc(doc(firebaseClient.firestore, `batches/${batch.id}`));

    expect(snapshot.get('studentCount')).toBe(1);
  });

  it('is subject to the rules', async () => {
    const batch = await backend.createBatch();
    const { firebaseClient } = await backend.signIn(await backend.createUser('student'));

    await expect(
      getDoc(doc(firebaseClient.firestore, `batches/${batch.id}`)),
    ).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('receives the error code of a callable', async () => {
    const { callFunction } = await backend.signIn(null);

    await expectErrorCode(callFunction('requestCode', { phone: '123' }), 'invalid_request');
  });
});
