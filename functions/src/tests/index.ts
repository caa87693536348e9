import type { FunctionArea } from '../common/types';

export const testArea: FunctionArea = { callables: {} };
