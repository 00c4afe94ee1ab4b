import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

const NEEDS_SPACE = ['checkbox', 'radio', 'tab'];

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** react-native-web lets Space press only buttons. */
export const spaceKeyProps = ({ role }: Omit<PressableProps, 'style'>): object =>
  role && NEEDS_SPACE.includes(role) ? { onKeyDown: clickOnSpace } : {};
