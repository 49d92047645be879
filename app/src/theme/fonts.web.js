// One family with real weights, so that Hangul falls back to a system font of the same weight.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Asset } from 'expo-asset';

const FILES = {
  400: Inter_400Regular,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
  800: Inter_800ExtraBold,
};

for (const [weight, file] of Object.entries(FILES)) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace('Inter', source, { weight, display: 'swap' }));
}
