import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Unbounded_500Medium } from '@expo-google-fonts/unbounded/500Medium';
import { useFonts } from 'expo-font';

/** Returns true once loading has ended. After a failure the app runs with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    ...MaterialCommunityIcons.font,
    Outfit_400Regular,
    Outfit_500Medium,
    Outfit_600SemiBold,
    Unbounded_500Medium,
  });

  return isLoaded || error !== null;
}
