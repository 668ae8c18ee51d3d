import { Platform } from 'react-native';
import { z } from 'zod/v3';

const optionsSchema = z.object({
  // These two are absent where the address does not say, so that what is stored stands.
  fleet: z.enum(['none', 'small', 'large']).optional().catch(undefined),
  tier: z.enum(['free', 'pro']).optional().catch(undefined),
  ads: z.enum(['fill', 'nofill', 'error', 'hang', 'throw']).catch('fill'),
});

export type LaunchOptions = z.infer<typeof optionsSchema>;

/** From the page's address in a browser; the defaults on a phone. */
export function readLaunchOptions(): LaunchOptions {
  if (Platform.OS !== 'web') return optionsSchema.parse({});
  const query = new URLSearchParams(window.location.search);
  const [visit] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  // A reload is a relaunch, which must not take back what was bought or cleared since.
  if (visit?.type === 'reload') ['fleet', 'tier'].forEach((name) => query.delete(name));
  return optionsSchema.parse(Object.fromEntries(query));
}
