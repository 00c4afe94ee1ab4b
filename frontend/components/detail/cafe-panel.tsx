import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import { usePanelFocus } from '@/hooks/use-panel-focus';
import { closeCafePanel, useCafePanel } from '@/stores/cafe-panel';
import { CafeDetail } from './cafe-detail';

/** The open cafe, at the right of a wide screen. */
export function CafePanel({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation(['detail', 'common']);
  const cafeId = useCafePanel((panel) => panel.cafeId);
  const ref = usePanelFocus(cafeId, closeCafePanel);
  if (cafeId === null) return null;
  return (
    <View ref={ref} role="region" aria-label={t('title')} tabIndex={-1} style={[style, styles.panel]}>
      <View style={styles.header}>
        <Txt size="label" color="muted" style={styles.title}>
          {t('title')}
        </Txt>
        <IconButton icon="close" label={t('common:close')} onPress={closeCafePanel} />
      </View>
      <ScrollView key={cafeId} contentContainerStyle={styles.content}>
        <CafeDetail id={cafeId} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: '32%', minWidth: 340, maxWidth: 440, outlineWidth: 0 },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: SPACE.page },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACE.page, paddingBottom: SPACE.lg },
});
