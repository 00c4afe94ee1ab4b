import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PREFECTURES } from '@cafe-finder/domain/prefectures';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { joinParts, stationText } from '@/components/cafe/place-text';
import { MiniMap } from '@/components/map/mini-map';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { copyText } from '@/services/copy-text';
import { Section } from './section';

const TAKE_ME_HERE = 'ここまでお願いします';

function DriverCard({ name, address, onClose }: { name: string; address: string; onClose: () => void }) {
  const { t } = useTranslation('detail');
  return (
    <Sheet title={t('place.driver')} onClose={onClose}>
      <View accessible accessibilityLanguage="ja" style={styles.driver}>
        <Txt weight="bold" color="tint" style={styles.large}>
          {TAKE_ME_HERE}
        </Txt>
        <Txt weight="bold" maxFontSizeMultiplier={1.3} style={styles.largest}>
          {name}
        </Txt>
        <Txt maxFontSizeMultiplier={1.3} style={styles.large}>
          {address}
        </Txt>
      </View>
      <Txt size="dense" color="muted">
        {t('place.driverHint')}
      </Txt>
    </Sheet>
  );
}

export function PlaceSection({ cafe }: { cafe: Cafe }) {
  const { t } = useTranslation('detail');
  const { t: tCafe } = useTranslation('cafe');
  const language = useLanguage();
  const [showsDriver, setShowsDriver] = useState(false);
  const address =
    cafe.address || `${PREFECTURES[cafe.prefectureCode - 1]?.name ?? ''}${cafe.municipality ?? ''}`;
  const addressIn = (lng: string) => (cafe.addressApproximate ? t('place.near', { address, lng }) : address);
  const access = joinParts(stationText(cafe, tCafe, language), cafe.floor);
  return (
    <Section title={t('place.title')}>
      <MiniMap cafes={[cafe]} />
      <View>
        <Txt selectable>{addressIn(language)}</Txt>
        {access !== '' && (
          <Txt size="dense" color="muted">
            {access}
          </Txt>
        )}
        {(cafe.addressApproximate || !cafe.address) && (
          <Txt size="dense" color="muted">
            {t('place.approximate')}
          </Txt>
        )}
        {cafe.positionRough && (
          <Txt size="dense" color="warn">
            {t('place.rough')}
          </Txt>
        )}
      </View>
      <View style={styles.actions}>
        <Button
          look="secondary"
          icon="copy-outline"
          label={t('place.copy')}
          onPress={() => copyText(address, t('place.copied'))}
          style={styles.action}
        />
        <Button
          look="secondary"
          icon="car-outline"
          label={t('place.driver')}
          onPress={() => setShowsDriver(true)}
          style={styles.action}
        />
      </View>
      {showsDriver && (
        <DriverCard name={cafe.name} address={addressIn('ja')} onClose={() => setShowsDriver(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1 },
  driver: { gap: SPACE.page, paddingVertical: SPACE.md },
  large: { fontSize: 26, lineHeight: 38 },
  largest: { fontSize: 36, lineHeight: 48 },
});
