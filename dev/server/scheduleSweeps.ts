import { SECOND_MS } from '@lamplight/domain';
import type { Sweep } from '../../functions/src/common/types';
import type { Dependencies } from '../../functions/src/dependencies';

export const SWEEP_INTERVAL_MS = SECOND_MS;

/** Stands in for `onSchedule`, which the emulator never fires. No sweep overlaps itself. */
export function scheduleSweeps(sweeps: Record<string, Sweep>, dependencies: Dependencies): void {
  for (const [name, runSweep] of Object.entries(sweeps)) {
    const runAndReschedule = async (): Promise<void> => {
      await runSweep(dependencies).catch(error => console.error(`sweep ${name} failed:`, error));
      setTimeout(runAndReschedule, SWEEP_INTERVAL_MS);
    };
    void runAndReschedule();
  }
}
