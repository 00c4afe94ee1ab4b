import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { spaceKeyProps } from './space-key';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that shows when it is pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...spaceKeyProps(props)}
      {...props}
      style={({ pressed }) => [
        style,
        (pressed || props.disabled) && { opacity: props.disabled ? 0.5 : 0.65 },
      ]}
    />
  );
}
