import i18next from 'i18next';
import { Share } from 'react-native';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { serverUrl } from './api';
import { copyText } from './copy-text';

/** Offers the cafe's link in the share sheet, or copies it where there is none, as in most desktop browsers. */
export async function shareCafe({ id, name }: Cafe): Promise<void> {
  const link = serverUrl(`/cafe/${encodeURIComponent(id)}`);
  try {
    await Share.share({ title: name, message: `${name}\n${link}` });
  } catch (error) {
    const dismissed = error instanceof Error && error.name === 'AbortError';
    if (!dismissed) await copyText(link, i18next.t('detail:linkCopied'));
  }
}
