import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

export type Tile = { label: string; figure: string; mark?: ReactNode };

export function Tiles({ tiles }: { tiles: Tile[] }) {
  // A month's hours, such as 160.25, do not fit three across at the full size.
  const kind = tiles.some(({ figure }) => figure.length > 5) ? "lead" : "figure";
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ label, figure, mark }, at) => (
        <View
          key={label}
          accessible
          testID="tile"
          className={clsx(
            "min-w-[30%] grow gap-0.5 rounded-tile border px-2.5 py-3",
            at ? "border-rule bg-card" : "border-brand bg-brand",
          )}
        >
          <View className="flex-row items-center gap-1">
            {mark}
            <Text kind="tiny" tone={at ? "quiet" : "on-fill"}>
              {label}
            </Text>
          </View>
          <Text kind={kind} tone={at ? "ink" : "on-fill"}>
            {figure}
          </Text>
        </View>
      ))}
    </View>
  );
}
