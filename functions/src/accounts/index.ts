import type { FunctionArea } from '../common/types';

export const accountArea: FunctionArea = { callables: {} };
