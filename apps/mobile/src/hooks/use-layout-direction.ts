export function useLayoutDirection(): void {}
