export function useOutboxSync(): void {}
