import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** In a browser the key is Escape, and Back stays with the address bar. */
export function useBackCloses(close: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && close();
      document.addEventListener('keydown', onKey);
      return () => document.removeEventListener('keydown', onKey);
    }, [close]),
  );
}
