import type { FunctionArea } from '../common/types';

export const chatArea: FunctionArea = { callables: {} };
