import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import type { NearbyCafes } from '@/hooks/use-nearby-cafes';

export function ListFooter({ list }: { list: NearbyCafes }) {
  const { t } = useTranslation(['nearby', 'common']);
  if (!list.cafes?.length || list.outdated) return null;
  if (list.fromDevice) return <Notice text={t('endOffline')} />;
  if (list.moreFailed && list.refusal) return <ErrorNotice error={list.refusal} onRetry={list.loadMore} />;
  if (list.moreFailed)
    return <Notice text={t('endOffline')} action={{ label: t('common:retry'), onPress: list.loadMore }} />;
  if (list.hasMore) return <SkeletonRows count={1} />;
  return (
    <Txt size="dense" color="muted" style={styles.end}>
      {t('end')}
    </Txt>
  );
}

const styles = StyleSheet.create({ end: { textAlign: 'center', padding: SPACE.md } });
