import DateTimePicker from '@react-native-community/datetimepicker';
import { useLanguage } from '@/hooks/use-language';
import { pickerProps, type TimeFieldProps } from './time-picking';

export function TimeField(props: TimeFieldProps) {
  const language = useLanguage();
  return (
    <DateTimePicker
      {...pickerProps(props)}
      accessibilityLabel={props.label}
      display="spinner"
      locale={language}
    />
  );
}
