import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clockTime } from '@cafe-finder/domain/hours/japan-time';
import { Button } from '@/components/ui/button';
import { pickerProps, type TimeFieldProps } from './time-picking';

export function TimeField(props: TimeFieldProps) {
  const time = clockTime(props.minute);
  return (
    <Button
      look="secondary"
      icon="time-outline"
      label={time}
      aria-label={`${props.label} ${time}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps(props), is24Hour: true })}
    />
  );
}
