import { Platform } from 'react-native';
import { z } from 'zod';

const optionsSchema = z.object({
  fleet: z.enum(['none', 'small', 'large']).catch('small'),
  /** Absent where the address does not say, so that an earlier purchase stands. */
  tier: z.enum(['free', 'pro']).optional().catch(undefined),
  ads: z.enum(['fill', 'nofill', 'error', 'hang', 'throw']).catch('fill'),
});

export type LaunchOptions = z.infer<typeof optionsSchema>;

/** From the page's address in a browser; the defaults on a phone. */
export function readLaunchOptions(): LaunchOptions {
  const query = Platform.OS === 'web' ? window.location.search : '';
  return optionsSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}
