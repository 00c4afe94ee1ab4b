export const POPPINS = {
  'Poppins-regular': require('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf'),
  'Poppins-semibold': require('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf'),
  'Poppins-bold': require('@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf'),
};
