import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { CafeKind } from '@cafe-finder/domain/facts';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { Txt } from '@/components/ui/txt';
import { TONES, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { serverUrl } from '@/services/api';

const KIND_TONES: Record<CafeKind, Tone> = {
  cafe: 'neutral',
  kissaten: 'warn',
  roaster: 'tint',
  specialty: 'tint',
  beanShop: 'tint',
  tea: 'good',
};

/** Words with which so many names begin that their initial tells no cafe from the next. */
const COMMON_START =
  /^((the|caf[eé]|caff[eè]|coffee|kissa)\s|カフェ|純?喫茶[店室]?|珈琲[店館屋]?|コーヒー(ショップ|ハウス)?)/i;
const LETTER = /[\p{L}\p{N}]/u;

const initialOf = (name: string) =>
  (LETTER.exec(name.replace(COMMON_START, '')) ?? LETTER.exec(name))?.[0].toUpperCase();

/** The cafe's initial on the colour of its kind, covered by its first photo once that loads. */
export function CafeTile({ cafe, size = 44 }: { cafe: Cafe; size?: number }) {
  const [ink, fill] = TONES[KIND_TONES[cafe.kind]];
  const [photo] = cafe.photoUrls;
  const shape = { width: size, height: size, borderRadius: size / 4, backgroundColor: usePalette()[fill] };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      <Txt
        weight="bold"
        color={ink}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.64 }}
      >
        {initialOf(cafe.name)}
      </Txt>
      {photo && (
        <Image
          source={serverUrl(photo)}
          recyclingKey={cafe.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
