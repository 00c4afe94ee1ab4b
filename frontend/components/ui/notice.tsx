import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TONES, TOUCH_SIZE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { isUnreachable, refusalOf } from '@/services/api';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { Txt } from './txt';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A line of news within the page, with at most one thing to do about it. */
export function Notice({ text, tone = 'neutral', icon, action }: NoticeProps) {
  const [ink, fill] = TONES[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: usePalette()[fill] }]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Txt size="dense" color={ink} style={styles.text}>
        {text}
      </Txt>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Txt size="label" color={ink} style={styles.actionLabel}>
            {action.label}
          </Txt>
        </Touchable>
      )}
    </View>
  );
}

export function OfflineNotice() {
  const { t } = useTranslation();
  return <Notice tone="warn" icon="cloud-offline-outline" text={t('offline')} />;
}

/** A failed call, with the way to try it again. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  const cause = isUnreachable(error)
    ? 'unreachable'
    : refusalOf(error)?.status === 429
      ? 'tooMany'
      : 'refused';
  return (
    <Notice
      tone="bad"
      icon="alert-circle-outline"
      text={t(cause)}
      action={onRetry && { label: t('retry'), onPress: () => onRetry() }}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
  },
  text: { flex: 1, paddingVertical: SPACE.sm },
  action: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, maxWidth: '45%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline', textAlign: 'right' },
});
