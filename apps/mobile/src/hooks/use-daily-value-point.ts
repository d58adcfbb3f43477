export function useDailyValuePoint(): void {}
