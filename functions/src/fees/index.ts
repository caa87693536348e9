import type { FunctionArea } from '../common/types';

export const feeArea: FunctionArea = { callables: {} };
