import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from './icon';
import { Txt } from './txt';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <View style={[styles.emblem, { backgroundColor: usePalette().tintFill }]}>
        <Icon name={icon} size={32} color="onTintFill" />
      </View>
      <Txt size="section" style={styles.centred}>
        {title}
      </Txt>
      {text && (
        <Txt color="muted" style={styles.centred}>
          {text}
        </Txt>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', alignSelf: 'center', maxWidth: 420, gap: SPACE.md, padding: SPACE.lg },
  emblem: { padding: SPACE.page, borderRadius: RADIUS.sheet },
  centred: { textAlign: 'center' },
});
