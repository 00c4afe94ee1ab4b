import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;
/** A development build loads its code from the developer's machine, where `npm run api -- --lan` listens. */
const developerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const SERVER_ADDRESS = process.env.EXPO_PUBLIC_API_URL || `http://${developerHost}:${DEFAULT_PORT}`;
