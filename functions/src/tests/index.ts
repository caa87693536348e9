import type { FunctionArea } from '../common/types';
import { finalizeAttempt } from './finalizeAttempt';
import { finalizeExpiredAttempts } from './finalizeExpiredAttempts';
import { listTestResults } from './listTestResults';
import { rankClosedTests } from './rankClosedTests';
import { previewRegrade, regradeQuestion } from './regrade';
import { startAttempt } from './startAttempt';
import { submitAttempt } from './submitAttempt';

export const testArea: FunctionArea = {
  callables: {
    startAttempt,
    submitAttempt,
    finalizeAttempt,
    listTestResults,
    previewRegrade,
    regradeQuestion,
  },
  sweeps: { finalizeExpiredAttempts, rankClosedTests },
};
