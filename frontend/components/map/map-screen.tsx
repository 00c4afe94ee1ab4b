import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterBar } from '@/components/search/filter-bar';
import { LocationPrompt } from '@/components/search/location-prompt';
import { SearchField } from '@/components/search/search-field';
import { Button } from '@/components/ui/button';
import { TabPage } from '@/components/ui/page';
import { SPACE } from '@/constants/theme';
import { useCentre } from '@/hooks/use-centre';
import { useSearch } from '@/stores/search';
import { ALL_JAPAN, ZOOM } from './camera';
import { MapArea } from './map-area';
import { follow, goTo, searchView, useMapState } from './map-store';

export function MapScreen() {
  const { t } = useTranslation(['map', 'common']);
  const { centre } = useCentre();
  const { place, filters, atMs, stayMin, match } = useSearch();
  const cameras = useMapState((state) => state.cameras);

  // A chosen place moves the map. The user's own walking does not.
  useEffect(() => {
    if (centre)
      follow(place ? `${place.lat},${place.lng}` : 'position', centre, place?.rough ? ZOOM.area : ZOOM.walk);
  }, [centre, place]);
  useEffect(() => searchView(), [filters, atMs, stayMin, match]);

  return (
    <TabPage title={t('common:tabs.map')}>
      <View style={styles.search}>
        <SearchField />
      </View>
      <FilterBar />
      {cameras ? (
        <MapArea cameras={cameras} />
      ) : (
        <View style={styles.prompt}>
          <LocationPrompt />
          <Button look="plain" icon="map-outline" label={t('browse')} onPress={() => goTo(ALL_JAPAN)} />
        </View>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.page },
  prompt: { flex: 1, paddingBottom: SPACE.sm },
});
