import { FlashList } from '@shopify/flash-list';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIST_IDS, MOODS, type ListId, type Mood } from '@cafe-finder/domain/recommendations';
import { LocationPrompt } from '@/components/search/location-prompt';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/notice';
import { StackPage } from '@/components/ui/page';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import { useSection } from '@/hooks/use-recommendations';
import { ReasonCard } from './reason-card';
import { useHeading } from './use-heading';

function NothingHere() {
  const { t } = useTranslation('recommended');
  return (
    <EmptyState icon="cafe-outline" title={t('emptySection.title')}>
      <Button label={t('emptySection.back')} onPress={() => router.dismissTo('/recommended')} />
    </EmptyState>
  );
}

function FullSection({ id, mood }: { id: ListId; mood: Mood | undefined }) {
  const { query, hasCentre } = useSection(id, mood);
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const { title, rule } = useHeading(id, data?.pages[0]?.radiusM);
  const { bottom } = useSafeAreaInsets();
  const footer = !hasCentre ? (
    <LocationPrompt />
  ) : isFetching ? (
    <SkeletonRows count={data ? 1 : 5} />
  ) : error ? (
    <ErrorNotice error={error} onRetry={query.isFetchNextPageError ? fetchNextPage : refetch} />
  ) : null;
  return (
    <StackPage title={title} scrolls={false}>
      <FlashList
        data={data?.pages.flatMap((page) => page.cafes)}
        keyExtractor={(cafe) => cafe.id}
        renderItem={({ item }) => <ReasonCard cafe={item} style={styles.spaced} />}
        onEndReached={() => hasNextPage && !isFetching && !error && void fetchNextPage()}
        ListHeaderComponent={
          <Txt size="dense" color="muted" style={styles.spaced}>
            {rule}
          </Txt>
        }
        ListEmptyComponent={footer ? null : <NothingHere />}
        ListFooterComponent={<View style={{ paddingBottom: SPACE.lg + bottom }}>{footer}</View>}
        contentContainerStyle={styles.list}
      />
    </StackPage>
  );
}

export function SectionScreen() {
  const params = useLocalSearchParams();
  const id = LIST_IDS.find((known) => known === params.section);
  if (!id) return <Redirect href="/recommended" />;
  return <FullSection key={id} id={id} mood={MOODS.find((known) => known === params.mood)} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.page },
  spaced: { marginBottom: SPACE.sm },
});
