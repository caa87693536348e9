import type { FunctionArea } from '../common/types';

export const deletionArea: FunctionArea = { callables: {} };
