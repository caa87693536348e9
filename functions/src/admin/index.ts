import type { FunctionArea } from '../common/types';

export const adminArea: FunctionArea = { callables: {} };
