import type { FunctionArea } from '../common/types';

export const authoringArea: FunctionArea = { callables: {} };
