import type { DateTimePickerEvent } from '@react-native-community/datetimepicker';

export interface TimeFieldProps {
  label: string;
  /** Minutes since midnight. */
  minute: number;
  onChange: (minute: number) => void;
}

/** The system's pickers show the phone's own zone, so the Date carries only the figures of the clock. */
export const pickerProps = ({ minute, onChange }: TimeFieldProps) => ({
  mode: 'time' as const,
  value: new Date(2000, 0, 1, 0, minute),
  onChange({ type }: DateTimePickerEvent, picked?: Date) {
    if (type === 'set' && picked) onChange(picked.getHours() * 60 + picked.getMinutes());
  },
});
