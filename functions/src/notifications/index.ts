import type { FunctionArea } from '../common/types';

export const notificationArea: FunctionArea = { callables: {} };
