import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Point } from '@cafe-finder/domain/geo';
import { CafeRow } from '@/components/cafe/cafe-row';
import { Badge } from '@/components/ui/badge';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/notice';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE } from '@/constants/theme';
import { useOpenCafe } from '@/hooks/use-open-cafe';
import { usePalette } from '@/hooks/use-palette';
import { openDirections } from '@/services/directions';
import { useSearch } from '@/stores/search';
import { choose, closeCard, type CafePoint } from './map-store';
import { useBackCloses } from './use-back-closes';
import { useDeck } from './use-deck';
import { measuredFrom } from './use-map-queries';
import { useStableHandler } from './use-stable-handler';

const SWIPE_DP = 56;
const ENTERS_FROM_DP = 120;
/** Reanimated skips these animations when the system asks for reduced motion. */
const SETTLE = { duration: 200 };

interface CafeCardProps {
  first: CafePoint;
  step: number;
  origin: Point;
  /** Tells which cafe is on show, and how much of the map the card covers. */
  onShow: (cafe: CafePoint, height: number) => void;
}

export function CafeCard({ first, step, origin, onShow }: CafeCardProps) {
  const { t } = useTranslation(['map', 'common']);
  const palette = usePalette();
  const openCafe = useOpenCafe();
  const { cafe, at, last, error, retry } = useDeck(first, step);
  const unknownOf = useSearch(({ match, filters }) => (match === 'unconfirmed' ? filters : undefined));
  const shown = cafe ?? first;
  const [height, setHeight] = useState(170);
  const x = useSharedValue(0);
  const y = useSharedValue(ENTERS_FROM_DP);
  const dragging = useSharedValue(false);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));

  useBackCloses(closeCard);
  useEffect(() => y.set(withTiming(0, SETTLE)), [y]);
  const show = useStableHandler(onShow);
  useEffect(() => show(shown, height), [show, shown, height]);

  const turn = (by: number) => {
    if (at + by >= 0 && at + by <= last) {
      choose(first, at + by);
      x.set(by * ENTERS_FROM_DP);
    }
    x.set(withTiming(0, SETTLE));
  };

  const swipe = Gesture.Pan()
    .withTestId('card-swipe')
    .runOnJS(true)
    .minDistance(12)
    .onStart(() => dragging.set(true))
    .onUpdate(({ translationX, translationY }) => {
      const sideways = Math.abs(translationX) > Math.abs(translationY);
      x.set(sideways ? translationX : 0);
      y.set(sideways ? 0 : Math.max(0, translationY));
    })
    .onEnd(({ translationX, translationY }) => {
      // A browser follows the end of a drag with a click, which must not open the cafe.
      setTimeout(() => dragging.set(false), 100);
      if (translationY > Math.max(SWIPE_DP, Math.abs(translationX))) return closeCard();
      y.set(withTiming(0, SETTLE));
      turn(Math.abs(translationX) > SWIPE_DP ? -Math.sign(translationX) : 0);
    });
  const unlessDragged = (act: () => unknown) => () => void (dragging.get() || act());

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View
        testID="map-card"
        aria-live="polite"
        onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)}
        style={[styles.card, { backgroundColor: palette.background, borderColor: palette.border }, position]}
      >
        {cafe?.positionRough && <Badge tone="warn" icon="help-circle-outline" label={t('rough')} />}
        {cafe ? (
          <CafeRow
            unknownOf={unknownOf}
            cafe={measuredFrom(origin, cafe)}
            onPress={unlessDragged(() => openCafe(cafe))}
          />
        ) : (
          <Card style={styles.waiting}>
            <Txt size="strong">{first.name}</Txt>
            {error && <ErrorNotice error={error} onRetry={retry} />}
          </Card>
        )}
        <View style={styles.actions}>
          <IconButton
            icon="chevron-back"
            label={t('previous')}
            disabled={at === 0}
            onPress={unlessDragged(() => turn(-1))}
          />
          <IconButton
            icon="chevron-forward"
            label={t('next')}
            disabled={at === last}
            onPress={unlessDragged(() => turn(1))}
          />
          <Button
            icon="navigate"
            label={t('directions')}
            onPress={unlessDragged(() => openDirections(shown))}
            style={styles.main}
          />
          <IconButton icon="close" label={t('common:close')} onPress={unlessDragged(closeCard)} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.tab,
  },
  waiting: { minHeight: 92 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  main: { flex: 1 },
});
