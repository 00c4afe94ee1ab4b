import type { PressableProps } from 'react-native';

/** Phones press every control from a keyboard by themselves. */
export const spaceKeyProps = (_props: Omit<PressableProps, 'style'>): object => ({});
