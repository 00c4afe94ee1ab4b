export { AppRoot as default } from '@/components/shell/app-root';

/** A link to any page opens with the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
