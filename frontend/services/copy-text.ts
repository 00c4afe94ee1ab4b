import { setStringAsync } from 'expo-clipboard';
import i18next from 'i18next';
import { toast } from 'sonner-native';

/** Copies, and says whether that worked. */
export async function copyText(text: string, confirmation: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) toast.success(confirmation);
  else toast.error(i18next.t('detail:copyFailed'));
}
