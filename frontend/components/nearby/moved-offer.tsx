import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceM } from '@cafe-finder/domain/geo';
import { Button } from '@/components/ui/button';
import { RADIUS, SPACE } from '@/constants/theme';
import { anchorHere } from '@/services/locate';
import { useLocation } from '@/stores/location';
import { askAgain, useSearch } from '@/stores/search';

/** Well beyond the drift of a fix between tall buildings. */
const REAL_MOVE_M = 150;

function update() {
  anchorHere();
  askAgain();
}

/** It floats over the list, so no row shifts when it appears. */
export function MovedOffer() {
  const { t } = useTranslation('nearby');
  const fromPosition = useSearch((search) => search.place === null);
  const moved = useLocation(
    ({ anchor, position }) =>
      anchor !== null && position !== null && distanceM(anchor, position) >= REAL_MOVE_M,
  );
  if (!moved || !fromPosition) return null;
  return (
    <View aria-live="polite" style={styles.offer}>
      <Button icon="navigate" label={t('moved')} onPress={update} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { position: 'absolute', bottom: SPACE.md, alignSelf: 'center', marginHorizontal: SPACE.page },
  button: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.page },
});
