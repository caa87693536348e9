// The emulator sometimes fails a request by itself. The first failure is still printed.
jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true });
