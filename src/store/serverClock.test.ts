import { MINUTE_MS } from '@lamplight/domain';
import { createMemoryStorage } from '../../tests/support/testServices';
import { preloadStorage } from './preloadedStorage';
import { createServerClock } from './serverClock';

const SERVER_TIME = Date.UTC(2027, 0, 12, 10);

/** The device's wall clock starts 5 minutes behind the server. */
async function createSynchronizedClock() {
  const storage = await preloadStorage(createMemoryStorage(), 'app/');
  const device = { wallTime: SERVER_TIME - 5 * MINUTE_MS, monotonicTime: 0 };
  const sources = {
    fetchServerTime: jest.fn(async () => SERVER_TIME),
    getWallTime: () => device.wallTime,
    getMonotonicTime: () => device.monotonicTime,
  };
  const clock = createServerClock(storage, sources);
  await clock.synchronize();
  return { clock, device, sources, storage };
}

it('uses the server time when the device clock is slow', async () => {
  const { clock } = await createSynchronizedClock();
  expect(clock.getTime()).toBe(SERVER_TIME);
});

it('ignores a change of the wall clock in the foreground', async () => {
  const { clock, device } = await createSynchronizedClock();
  device.wallTime += 60 * MINUTE_MS;
  device.monotonicTime += MINUTE_MS;
  expect(clock.getTime()).toBe(SERVER_TIME + MINUTE_MS);
});

it('counts deep sleep on resume', async () => {
  const { clock, device } = await createSynchronizedClock();
  clock.suspend();
  device.wallTime += 5 * MINUTE_MS;
  clock.resume();
  expect(clock.getTime()).toBe(SERVER_TIME + 5 * MINUTE_MS);
});

it('does not go back when the wall clock is set back in the background', async () => {
  const { clock, device } = await createSynchronizedClock();
  clock.suspend();
  device.wallTime -= 30 * MINUTE_MS;
  device.monotonicTime += MINUTE_MS;
  clock.resume();
  expect(clock.getTime()).toBe(SERVER_TIME + MINUTE_MS);
});

it('keeps the offset across a restart', async () => {
  const { device, sources, storage } = await createSynchronizedClock();
  device.wallTime += 2 * MINUTE_MS;
  expect(createServerClock(storage, sources).getTime()).toBe(SERVER_TIME + 2 * MINUTE_MS);
});

it('keeps the estimate when synchronization fails', async () => {
  const { clock, sources } = await createSynchronizedClock();
  sources.fetchServerTime.mockRejectedValue(new Error('offline'));
  await clock.synchronize();
  expect(clock.getTime()).toBe(SERVER_TIME);
});
