import { Children } from 'react';
import { Text, type TextProps } from 'react-native';
import { fontFace } from '@/constants/fonts';
import { TYPE, type Palette, type Weight } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const JAPANESE = /[\u3000-\u9fff\uff00-\uffef]/;

export interface TxtProps extends TextProps {
  size?: keyof typeof TYPE;
  color?: keyof Palette;
  weight?: Weight;
}

/** All text in the app. Titles and sections are headings; text with Japanese in it gets a Japanese face. */
export function Txt({ size = 'body', color = 'text', weight, style, ...props }: TxtProps) {
  const palette = usePalette();
  const { weight: usualWeight, ...metrics } = TYPE[size];
  const japanese = Children.toArray(props.children).some(
    (part) => typeof part === 'string' && JAPANESE.test(part),
  );
  const level = size === 'title' ? 1 : size === 'section' ? 2 : undefined;
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level, maxFontSizeMultiplier: 1.5 })}
      {...props}
      style={[metrics, fontFace(weight ?? usualWeight, japanese), { color: palette[color] }, style]}
    />
  );
}
