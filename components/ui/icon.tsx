import Feather from "@expo/vector-icons/Feather";
import type { ComponentProps } from "react";
import { ActivityIndicator } from "react-native";
import { useTranslation } from "react-i18next";
import type { Colour } from "@/constants/palette";
import { usePalette } from "@/hooks/use-palette";

export type IconName = ComponentProps<typeof Feather>["name"];

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({
  name,
  colour = "ink",
  size = 20,
}: {
  name: IconName;
  colour?: Colour;
  size?: number;
}) {
  return <Feather name={name} size={size} color={usePalette()[colour]} aria-hidden />;
}

export function Spinner({ colour = "brand" }: { colour?: Colour }) {
  const { t } = useTranslation();
  return <ActivityIndicator color={usePalette()[colour]} aria-label={t("loading")} />;
}
