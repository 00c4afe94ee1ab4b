import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { SPACE } from '@/constants/theme';
import { openLocationSettings } from '@/services/device-position';
import { locate } from '@/services/locate';
import { useLocation } from '@/stores/location';
import { setPlace } from '@/stores/search';

/** Main stations, for a start that needs no typing. */
const HUBS = [
  { id: 'tokyo', lat: 35.6812, lng: 139.7671 },
  { id: 'osaka', lat: 34.7025, lng: 135.4959 },
  { id: 'kyoto', lat: 34.9858, lng: 135.7588 },
  { id: 'nagoya', lat: 35.1709, lng: 136.8815 },
  { id: 'hakata', lat: 33.5897, lng: 130.4207 },
  { id: 'sapporo', lat: 43.0686, lng: 141.3508 },
] as const;

/** Says why there is nowhere to measure from, and offers the ways on. */
export function LocationPrompt() {
  const { t } = useTranslation('nearby');
  const { trouble, anchor, locating } = useLocation();
  // A browser never asks twice, and only its user can open its settings.
  const cause = trouble === 'denied' && !openLocationSettings ? 'browser' : trouble;
  const state = cause ?? (anchor ? 'abroad' : 'waiting');
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState
        icon={state === 'abroad' ? 'airplane-outline' : 'location-outline'}
        title={t(`location.${state}.title`)}
        text={t(`location.${state}.text`)}
      >
        <View style={styles.hubs}>
          {HUBS.map(({ id, ...point }) => (
            <Chip
              key={id}
              role="button"
              label={t(`hubs.${id}`)}
              onPress={() => setPlace({ ...point, label: t(`hubs.${id}`) })}
            />
          ))}
        </View>
        {state === 'blocked' && openLocationSettings ? (
          <Button icon="settings-outline" label={t('location.settings')} onPress={openLocationSettings} />
        ) : (
          cause && <Button icon="locate" label={t('location.use')} busy={locating} onPress={locate} />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hubs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.sm },
});
