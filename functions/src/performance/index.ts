import type { FunctionArea } from '../common/types';

export const performanceArea: FunctionArea = { callables: {} };
