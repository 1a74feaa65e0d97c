import { useColorScheme } from "react-native";
import { PALETTE } from "@/constants/palette";

/** For the few colours that a class cannot set, such as an icon's or the navigator's. */
export const usePalette = () => PALETTE[useColorScheme() === "dark" ? "dark" : "light"];
