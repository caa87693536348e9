import { recordClass } from '../support/classFactory';
import { expect, test } from '../support/e2e';
import { createLinkedParent } from '../support/parentFactory';
import { getLastVisibleText, pressButton } from './pages/common';

test('shows a parent the class that their ward missed', async ({ backend, openDevice }) => {
  const classroom = await backend.createClassroom();
  const { parent } = await createLinkedParent(backend, [classroom.student]);
  await recordClass(backend, classroom);

  const { page } = await openDevice(parent);
  await pressButton(page, /^Class attendance/);
  await expect(getLastVisibleText(page, /Didn't join$/)).toBeVisible();
});
