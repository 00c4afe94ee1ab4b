import { useIsFocused, useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSearch } from '@/stores/search';
import { writeSearchParams } from '@/utils/search-params';

type Params = ReturnType<typeof writeSearchParams>;

/** Keeps the search in the address of the screen in front, so that a reload or a shared link repeats it. */
export function useSearchInAddress(): void {
  const search = useSearch();
  const focused = useIsFocused();
  const navigation = useNavigation<NavigationProp<Record<string, Params>>>();
  const shown = useRoute().params as Params | undefined;
  useEffect(() => {
    const params = writeSearchParams(search);
    if (focused && Object.entries(params).some(([name, value]) => shown?.[name] !== value))
      navigation.setParams(params);
  }, [search, focused, navigation, shown]);
}
