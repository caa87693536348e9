import type { FunctionArea } from '../common/types';

export const studyArea: FunctionArea = { callables: {} };
