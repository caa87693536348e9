import type { FunctionArea } from '../common/types';

export const parentArea: FunctionArea = { callables: {} };
