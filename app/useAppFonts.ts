import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from '../src/shared/config/theme';

/** Loads the bundled fonts and returns whether loading has ended. A failure leaves system fonts. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.medium]: AtkinsonHyperlegibleNext_500Medium,
    [FONT_FAMILIES.bold]: AtkinsonHyperlegibleNext_700Bold,
    [FONT_FAMILIES.extraBold]: AtkinsonHyperlegibleNext_800ExtraBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
