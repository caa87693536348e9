import type { FunctionArea } from '../common/types';
import { updatePerformance } from './updatePerformance';

export const performanceArea: FunctionArea = { callables: {}, sweeps: { updatePerformance } };
