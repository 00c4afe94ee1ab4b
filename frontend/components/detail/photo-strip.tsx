import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { serverUrl } from '@/services/api';

export function PhotoStrip({ cafe: { name, photoUrls } }: { cafe: Cafe }) {
  const { t } = useTranslation('detail');
  const backgroundColor = usePalette().neutralFill;
  if (photoUrls.length === 0) return null;
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.strip}>
      {photoUrls.map((url, index) => (
        <Image
          key={url}
          accessible
          accessibilityLabel={t('photo', { name, number: index + 1 })}
          source={serverUrl(url)}
          style={[styles.photo, { backgroundColor }]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACE.sm },
  photo: { width: 260, height: 180, borderRadius: RADIUS.card },
});
