import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_400Regular_Italic } from '@expo-google-fonts/figtree/400Regular_Italic';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { FONTS } from '@/constants/theme';

/** True once screens can be drawn. If a font fails to load, the system's own takes its place. */
export function useBundledFonts(): boolean {
  const [loaded, error] = useFonts({
    [FONTS.regular]: Figtree_400Regular,
    [FONTS.italic]: Figtree_400Regular_Italic,
    [FONTS.semibold]: Figtree_600SemiBold,
    [FONTS.bold]: Figtree_700Bold,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
