import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '@/constants/theme';

/** Whether there is room for the side rail and the detail panel. */
export const useWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;
