import { setStringAsync } from 'expo-clipboard';
import { t } from '../words/strings';
import { showToast } from './toast';

/** Copies, and says whether that worked. */
export async function copyText(text: string, confirmation = t('copied')): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) showToast(confirmation);
  else showToast(t('copyFailed'), 'error');
}
