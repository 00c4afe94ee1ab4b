import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MOOD_SECTIONS, type Mood } from '@cafe-finder/domain/recommendations';
import type { RecommendedSection } from '@cafe-finder/domain/schemas/recommendations';
import { Button } from '@/components/ui/button';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import { useWide } from '@/hooks/use-wide';
import { CardGrid, CardShelf } from './card-layouts';
import { useHeading } from './use-heading';
import { WalkPlan } from './walk-plan';

export const answersMood = ({ id }: RecommendedSection, mood: Mood | null): boolean =>
  mood !== null && (id === MOOD_SECTIONS[mood] || id === 'unconfirmed');

export function SectionBlock({ section, mood }: { section: RecommendedSection; mood: Mood | null }) {
  const { t } = useTranslation('recommended');
  const { id, cafes, radiusM } = section;
  const { title, rule } = useHeading(id, radiusM);
  const wide = useWide();
  const inFull = wide || answersMood(section, mood) || cafes.length === 1;
  const Cards = id === 'hopping' ? WalkPlan : inFull ? CardGrid : CardShelf;
  return (
    <View testID={`section-${id}`} style={styles.section}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Txt size="section">{title}</Txt>
          <Txt size="caption" color="muted">
            {rule}
          </Txt>
        </View>
        {id !== 'hopping' && (
          <Button
            look="plain"
            label={t('seeAll')}
            aria-label={t('seeAllOf', { title })}
            onPress={() =>
              router.push({
                pathname: '/recommended/[section]',
                params: { section: id, ...(mood && { mood }) },
              })
            }
            style={styles.seeAll}
          />
        )}
      </View>
      <Cards cafes={cafes} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  titles: { flex: 1 },
  seeAll: { paddingHorizontal: 0 },
});
