import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { loadAsync } from 'expo-font';

// Android picks a face by its name alone, so each weight is a family.
export const fonts = {
  sans: { fontFamily: 'Inter_400Regular' },
  sansBold: { fontFamily: 'Inter_600SemiBold' },
  serif: { fontFamily: 'Literata_400Regular' },
  serifItalic: { fontFamily: 'Literata_400Regular_Italic' },
  serifBold: { fontFamily: 'Literata_600SemiBold' },
};

export function loadFonts(): Promise<void> {
  return loadAsync({
    Inter_400Regular,
    Inter_600SemiBold,
    Literata_400Regular,
    Literata_400Regular_Italic,
    Literata_600SemiBold,
  });
}
