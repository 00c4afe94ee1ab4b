import { clockMinutes, clockTime } from '@cafe-finder/domain/hours/japan-time';
import { fontFace } from '@/constants/fonts';
import { RADIUS, SPACE, TOUCH_SIZE, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { TimeFieldProps } from './time-picking';

export function TimeField({ label, minute, onChange }: TimeFieldProps) {
  const palette = usePalette();
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={clockTime(minute)}
      onChange={({ target }) => target.value && onChange(clockMinutes(target.value))}
      // A half-typed time has no value, so the field goes back to the time in force.
      onBlur={({ target }) => (target.value = clockTime(minute))}
      style={{
        boxSizing: 'border-box',
        minHeight: TOUCH_SIZE,
        marginTop: 4,
        paddingInline: SPACE.md,
        border: `1px solid ${palette.border}`,
        borderRadius: RADIUS.control,
        background: palette.card,
        color: palette.text,
        fontFamily: fontFace('regular', false).fontFamily,
        fontSize: TYPE.body.fontSize,
      }}
    />
  );
}
