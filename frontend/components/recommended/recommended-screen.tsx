import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import type { Mood } from '@cafe-finder/domain/recommendations';
import { LocationPrompt } from '@/components/search/location-prompt';
import { SearchField } from '@/components/search/search-field';
import { TimeChip } from '@/components/search/time-chip';
import { ErrorNotice, OfflineNotice } from '@/components/ui/notice';
import { TabPage } from '@/components/ui/page';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import { useRecommendations } from '@/hooks/use-recommendations';
import { askAgain } from '@/stores/search';
import { MoodPicker } from './mood-picker';
import { Results } from './results';

function Answer({ mood, query }: { mood: Mood | undefined; query: ReturnType<typeof useRecommendations> }) {
  const { data, offline, error, refetch, hasCentre, pickAnother } = query;
  if (!hasCentre) return <LocationPrompt />;
  const failed = offline || Boolean(error);
  const showable = data && (failed || data.mood === (mood ?? null));
  return (
    <>
      {error ? <ErrorNotice error={error} onRetry={refetch} /> : offline && <OfflineNotice />}
      {showable ? (
        <Results page={data} onAnother={failed ? undefined : pickAnother} />
      ) : (
        !failed && <SkeletonRows count={4} />
      )}
    </>
  );
}

export function RecommendedScreen() {
  const { t } = useTranslation(['common', 'recommended']);
  const [mood, setMood] = useState<Mood>();
  const query = useRecommendations(mood);

  function choose(chosen: Mood | undefined) {
    askAgain();
    setMood(chosen);
  }

  function refresh() {
    askAgain();
    if (query.hasCentre) query.refetch();
  }

  return (
    <TabPage title={t('tabs.recommended')}>
      <View style={styles.search}>
        <SearchField />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl refreshing={false} onRefresh={refresh} />}
        contentContainerStyle={styles.content}
      >
        <View style={styles.moods}>
          <View style={styles.question}>
            <Txt size="label" style={styles.questionText}>
              {t('recommended:moodQuestion')}
            </Txt>
            <TimeChip />
          </View>
          <MoodPicker mood={mood} onChange={choose} />
        </View>
        <Answer mood={mood} query={query} />
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.page, paddingBottom: 4, zIndex: 1 },
  content: { gap: 20, paddingHorizontal: SPACE.page, paddingBottom: SPACE.lg },
  moods: { gap: 4 },
  question: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  questionText: { flexGrow: 1 },
});
