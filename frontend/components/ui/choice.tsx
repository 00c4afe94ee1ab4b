import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Chip } from './chip';
import { Txt } from './txt';

interface ChoiceProps<Value> {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few values, as a wrapping row of chips. */
export function Choice<Value>({ label, hideLabel, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View>
      {!hideLabel && <Txt size="label">{label}</Txt>}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            active={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
