import type { FunctionArea } from '../common/types';

export const classArea: FunctionArea = { callables: {} };
