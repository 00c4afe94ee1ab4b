import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Txt } from '@/components/ui/txt';
import { useIsSampleCatalogue } from '@/hooks/use-catalogue-kind';
import { usePalette } from '@/hooks/use-palette';

/** Stays above every screen while the cafes are fictional. */
export function SampleNotice() {
  const { t } = useTranslation();
  const backgroundColor = usePalette().warnFill;
  if (!useIsSampleCatalogue()) return null;
  return (
    <Txt
      role="status"
      size="caption"
      weight="semibold"
      color="warn"
      style={[styles.notice, { backgroundColor }]}
    >
      {t('sample')}
    </Txt>
  );
}

const styles = StyleSheet.create({ notice: { textAlign: 'center', padding: 4 } });
