import type { Dependencies } from '../../functions/src/dependencies';
import type { Clock } from '../clock';
import type { InvokeAs } from '../directInvoker';
import type { RandomSource } from './random';

export interface SeedContext extends Dependencies {
  /** The time at which seeding started. */
  now: number;
  /** Drives `getCurrentTime`. Each step starts with the clock at `now`. */
  clock: Clock;
  /** Yields the same sequence in every run. */
  random: RandomSource;
  /** A staff user needs `role`, which stands for the ID token's claim. */
  invokeAs: InvokeAs;
}
