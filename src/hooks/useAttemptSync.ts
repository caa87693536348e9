export function useAttemptSync(): void {}
