import { drawNotebookPage } from '../../dev/seed/studyContent/drawing';
import { expect, test } from '../support/e2e';
import { storeDoubt } from '../support/study';
import { openTab, pressButton } from './pages/common';
import { getMediaControls } from './pages/study';

const SCREEN_WIDTH = 390;

async function openPhoto(backend, openDevice) {
  const classroom = await backend.createClassroom();
  const imageUrl = await getMediaControls().storeFile({
    path: `users/${classroom.student.id}/photo.jpg`,
    mimeType: 'image/jpeg',
    content: drawNotebookPage(['Drip rate']),
  });
  await storeDoubt(backend, classroom, { imageUrl });
  const { page } = await openDevice(classroom.student, { hasTouch: true });
  await openTab(page, 'Doubts');
  await pressButton(page, /^Why 21/);
  await pressButton(page, /^Open image/);
  const image = page.getByRole('dialog').locator('img');
  const getWidth = async () => Math.round((await image.boundingBox())!.width);
  await expect.poll(getWidth).toBe(SCREEN_WIDTH);
  return { page, getWidth };
}

test('a pinch enlarges a photo', async ({ backend, openDevice }) => {
  const { page, getWidth } = await openPhoto(backend, openDevice);
  const session = await page.context().newCDPSession(page);

  for (const [index, distance] of [20, 40, 60, 90, 120, 160].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map(offset => ({ x: SCREEN_WIDTH / 2 + offset, y: 450 })),
    });
  }

  await expect.poll(getWidth).toBeGreaterThan(1.5 * SCREEN_WIDTH);
});

test('a double tap enlarges a photo', async ({ backend, openDevice }) => {
  const { page, getWidth } = await openPhoto(backend, openDevice);

  await page.mouse.dblclick(SCREEN_WIDTH / 2, 450);

  await expect.poll(getWidth).toBe(2.5 * SCREEN_WIDTH);
});
