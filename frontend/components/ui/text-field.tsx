import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fontFace } from '@/constants/fonts';
import { RADIUS, SPACE, TOUCH_SIZE, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Txt } from './txt';

/** There is no `value` or `maxLength`: on iOS either can break Japanese conversion. Use `defaultValue`. */
interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, error, style, ...props }: TextFieldProps) {
  const palette = usePalette();
  const colours = {
    color: palette.text,
    backgroundColor: palette.card,
    borderColor: error ? palette.bad : palette.border,
  };
  return (
    <View style={styles.field}>
      {!hideLabel && <Txt size="label">{label}</Txt>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, fontFace('regular', true), colours, style]}
      />
      {error && (
        <Txt role="alert" size="dense" color="bad">
          {error}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: {
    minHeight: TOUCH_SIZE,
    fontSize: TYPE.body.fontSize,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
