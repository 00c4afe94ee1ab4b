import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MOOD_SECTIONS } from '@cafe-finder/domain/recommendations';
import type { Recommendations, RecommendedSection } from '@cafe-finder/domain/schemas/recommendations';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Txt } from '@/components/ui/txt';
import { PickOfTheDay } from './pick-of-the-day';
import { answersMood, SectionBlock } from './section-block';
import { kilometres } from './use-heading';

/** The answer to the mood, then the pick, then the other sections. */
export function Results({ page, onAnother }: { page: Recommendations; onAnother?: () => void }) {
  const { t } = useTranslation('recommended');
  const { mood, moodRadiusM, sections, pick, pickChoices, radiusM } = page;
  if (sections.length === 0 && !pick) {
    return (
      <EmptyState icon="cafe-outline" title={t('empty.title', kilometres(radiusM))} text={t('empty.text')} />
    );
  }
  const block = (section: RecommendedSection) => (
    <SectionBlock key={section.id} section={section} mood={mood} />
  );
  return (
    <>
      {mood && moodRadiusM !== null && sections[0]?.id !== MOOD_SECTIONS[mood] && (
        <Notice
          tone="warn"
          icon="information-circle-outline"
          text={t(`noneConfirmed.${mood}`, kilometres(moodRadiusM))}
        />
      )}
      {sections.filter((section) => answersMood(section, mood)).map(block)}
      <PickOfTheDay pick={pick} pickChoices={pickChoices} onAnother={onAnother} />
      {sections.filter((section) => !answersMood(section, mood)).map(block)}
      <Txt size="caption" color="muted" style={styles.reach}>
        {t('lookedWithin', kilometres(radiusM))}
      </Txt>
    </>
  );
}

const styles = StyleSheet.create({ reach: { textAlign: 'center' } });
