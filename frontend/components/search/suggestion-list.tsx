import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import type { Suggestion } from '@/hooks/use-suggestions';
import { forgetAreas } from '@/stores/recent-areas';
import { SuggestionRow } from './suggestion-row';

/** Leaves the rest of a phone's height to the title, the field and the keyboard. */
const SHARE_OF_HEIGHT = 0.36;

interface SuggestionListProps {
  suggestions: Suggestion[];
  recent: boolean;
  /** The row that the arrow keys have reached, or -1. */
  highlighted: number;
  showDistance: boolean;
  onChoose: (suggestion: Suggestion) => void;
}

export function SuggestionList({
  suggestions,
  recent,
  highlighted,
  showDistance,
  onChoose,
}: SuggestionListProps) {
  const { t } = useTranslation('search');
  const maxHeight = useWindowDimensions().height * SHARE_OF_HEIGHT;
  const scroller = useRef<ScrollView>(null);
  const contentHeight = useRef(0);
  useEffect(() => {
    const middle = ((highlighted + 0.5) / suggestions.length) * contentHeight.current;
    scroller.current?.scrollTo({ y: Math.max(0, middle - maxHeight / 2), animated: false });
  }, [highlighted, suggestions.length, maxHeight]);

  return (
    <Card role="group" aria-label={t(recent ? 'recent' : 'suggestions')} style={styles.card}>
      {recent && (
        <View style={styles.heading}>
          <Txt size="label" color="muted">
            {t('recent')}
          </Txt>
          <Button look="plain" label={t('forget')} onPress={forgetAreas} />
        </View>
      )}
      <ScrollView
        ref={scroller}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => {
          contentHeight.current = height;
        }}
        style={{ maxHeight }}
      >
        {suggestions.map((suggestion, index) => (
          <SuggestionRow
            key={
              'cafe' in suggestion ? suggestion.cafe.id : `${suggestion.area.within} ${suggestion.area.name}`
            }
            suggestion={suggestion}
            highlighted={index === highlighted}
            showDistance={showDistance}
            onPress={() => onChoose(suggestion)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACE.md,
  },
});
