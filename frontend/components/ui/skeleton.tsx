import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Card } from './card';

const LINE_WIDTHS = ['62%', '38%', '50%'] as const;

/** The outline of rows that are on their way. */
export function SkeletonRows({ count = 6 }: { count?: number }) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().neutralFill;
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.rows}>
      {Array.from({ length: count }, (_, row) => (
        <Card key={row}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width, backgroundColor }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.sm },
  line: { height: 16, borderRadius: RADIUS.badge },
});
