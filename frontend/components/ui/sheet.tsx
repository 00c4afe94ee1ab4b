import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useWide } from '@/hooks/use-wide';
import { IconButton } from './button';
import { Txt } from './txt';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog, shown for as long as it is mounted: at the bottom of a phone, in the middle of a wide screen. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.stage,
          wide && styles.wideStage,
          { backgroundColor: palette.scrim, paddingTop: insets.top + SPACE.lg },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
            wide && styles.wideSheet,
            { backgroundColor: palette.background, borderColor: palette.border },
          ]}
        >
          <View style={styles.header}>
            <Txt size="section" style={styles.title}>
              {title}
            </Txt>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: SPACE.page + insets.bottom }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  wideStage: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  wideSheet: { borderRadius: RADIUS.sheet, marginBottom: SPACE.lg },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: SPACE.page },
  title: { flex: 1 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.page },
});
