export function useTierCheck(): void {}
