import { router } from 'expo-router';

/** A page opened from a link has nothing behind it, and leads home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
