import Ionicons from "@expo/vector-icons/Ionicons";
import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import { Pacifico_400Regular } from "@expo-google-fonts/pacifico/400Regular";
import { useFonts } from "expo-font";

const FONTS = { OpenSans_400Regular, OpenSans_600SemiBold, OpenSans_700Bold, Pacifico_400Regular, ...Ionicons.font };

/** Returns true once loading has settled. After a failure, text renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || error !== null;
}
