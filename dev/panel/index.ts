export const DevPanel = (): null => null;
