import { scheduleSweeps, SWEEP_INTERVAL_MS } from './scheduleSweeps';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('scheduleSweeps', () => {
  it('runs a sweep at once and after each interval', async () => {
    const runSweep = jest.fn().mockResolvedValue(undefined);

    scheduleSweeps({ runSweep }, {});
    await jest.advanceTimersByTimeAsync(2 * SWEEP_INTERVAL_MS);

    expect(runSweep).toHaveBeenCalledTimes(3);
  });

  it('does not start a sweep while its previous run is pending', async () => {
    const runSweep = jest.fn(() => new Promise(() => {}));

    scheduleSweeps({ runSweep }, {});
    await jest.advanceTimersByTimeAsync(5 * SWEEP_INTERVAL_MS);

    expect(runSweep).toHaveBeenCalledTimes(1);
  });

  it('runs a sweep again after it rejects', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const runSweep = jest.fn().mockRejectedValue(new Error('unavailable'));

    scheduleSweeps({ runSweep }, {});
    await jest.advanceTimersByTimeAsync(SWEEP_INTERVAL_MS);

    expect(runSweep).toHaveBeenCalledTimes(2);
  });
});
