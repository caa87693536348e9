import type { Page } from '@playwright/test';
import { getFunctionUrl } from '../../dev/addresses';
import { readStackAddress } from '../../dev/stack/environment';
import { recordClass } from '../support/classFactory';
import { expect, test } from '../support/e2e';
import { choosePill, openTab, pressButton } from './pages/common';
import { getVideoState } from './pages/classes';

function getRecordingCard(page: Page) {
  return page.getByRole('button', { name: /^Fluids and electrolytes, Today/ });
}

async function openRecordedList(page: Page) {
  await openTab(page, 'Classes');
  await choosePill(page, 'Recorded');
}

/** Pauses a new recording in its middle, at 64 seconds. */
async function pauseHalfWay({ backend, openDevice }) {
  const classroom = await backend.createClassroom();
  await recordClass(backend, classroom);
  const { page } = await openDevice(classroom.student);
  await openRecordedList(page);
  await getRecordingCard(page).click();
  await pressButton(page, 'Pause');
  await page.getByRole('slider').click();
  return { ...classroom, page };
}

async function getPositionSeconds(page: Page) {
  return Math.round((await getVideoState(page)).currentTime);
}

test('resumes on another device where the first one stopped', async ({ backend, openDevice }) => {
  const { page, student } = await pauseHalfWay({ backend, openDevice });
  await pressButton(page, 'Back');

  const { page: tabletPage } = await openDevice(student);
  await openRecordedList(tabletPage);
  await expect(getRecordingCard(tabletPage)).toHaveAccessibleName(/1:0[34] left/);
  await getRecordingCard(tabletPage).click();
  await expect(tabletPage.getByRole('slider')).toBeVisible();
  expect(await getPositionSeconds(tabletPage)).toBeGreaterThanOrEqual(63);
});

test('keeps the position and the speed in full screen', async ({ backend, openDevice }) => {
  const { page } = await pauseHalfWay({ backend, openDevice });
  await pressButton(page, 'Playback speed: 1×');
  await choosePill(page, '1.5×');
  await pressButton(page, 'Full screen');
  await expect(page.getByRole('slider')).toBeVisible();
  await expect
    .poll(() => getVideoState(page))
    .toEqual({
      currentTime: expect.closeTo(64, -0.5),
      playbackRate: 1.5,
    });
});

test('refuses an unsigned recording callback with status 401', async ({ request }) => {
  const response = await request.post(getFunctionUrl(readStackAddress(), 'receiveRecording'), {
    data: { roomName: 'class-a', recordingUrl: 'memory://a.mp4' },
  });
  expect(response.status()).toBe(401);
});
