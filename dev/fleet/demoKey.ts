/** Opens every demo project, and nothing else. */
export const DEMO_KEY = 'standard_de30de30de30de300123456789abcdef';

export function isDemoKey(key: string): boolean {
  return key === DEMO_KEY;
}
