import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SPACE } from '@/constants/theme';
import { goBack } from '@/utils/go-back';
import { IconButton } from './button';
import { Txt } from './txt';

interface PageProps {
  title: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A tab's frame: its title and the way to Settings. The children fill the rest, and pad themselves. */
export function TabPage({ title, actions, children }: PageProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.fill}>
      <View style={[styles.header, styles.tabHeader]}>
        <Txt size="title" numberOfLines={1} adjustsFontSizeToFit style={styles.fill}>
          {title}
        </Txt>
        {actions}
        <IconButton icon="settings-outline" label={t('settings')} onPress={() => router.push('/settings')} />
      </View>
      {children}
    </View>
  );
}

/** A page above the tabs, with a way back. It scrolls and pads its children, unless they bring their own list. */
export function StackPage({ title, actions, scrolls = true, children }: PageProps & { scrolls?: boolean }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={insets.top}
      style={[styles.fill, styles.column]}
    >
      <View style={styles.header}>
        <IconButton icon="arrow-back" label={t('back')} onPress={goBack} />
        <Txt size="section" aria-level={1} numberOfLines={2} style={styles.fill}>
          {title}
        </Txt>
        {actions}
      </View>
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: SPACE.lg + insets.bottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: SPACE.sm },
  tabHeader: { paddingLeft: SPACE.page },
  content: { gap: SPACE.page, paddingHorizontal: SPACE.page },
});
