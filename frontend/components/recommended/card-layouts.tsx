import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RecommendedCafe } from '@cafe-finder/domain/schemas/recommendations';
import { SPACE } from '@/constants/theme';
import { ReasonCard } from './reason-card';

const CARD_WIDTH = 270;

/** As many columns as there is room for: one on a phone. */
export function CardGrid({ cafes }: { cafes: RecommendedCafe[] }) {
  const [width, setWidth] = useState(0);
  const columns = Math.min(3, Math.max(1, Math.floor(width / CARD_WIDTH)));
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {cafes.map((cafe) => (
        <View key={cafe.id} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
          <ReasonCard cafe={cafe} style={styles.filling} />
        </View>
      ))}
    </View>
  );
}

/** One row that scrolls sideways, from edge to edge of a phone. */
export function CardShelf({ cafes }: { cafes: RecommendedCafe[] }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + SPACE.sm}
      decelerationRate="fast"
      style={styles.shelf}
      contentContainerStyle={styles.shelfContent}
    >
      {cafes.map((cafe) => (
        <ReasonCard key={cafe.id} cafe={cafe} style={styles.shelved} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.sm / 2 },
  cell: { padding: SPACE.sm / 2 },
  filling: { flexGrow: 1 },
  shelf: { marginHorizontal: -SPACE.page },
  shelfContent: { gap: SPACE.sm, paddingHorizontal: SPACE.page },
  shelved: { width: CARD_WIDTH },
});
