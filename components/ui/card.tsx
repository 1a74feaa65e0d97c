import { clsx } from "clsx";
import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Hint, Text } from "./text";

const SHAPE = "gap-3 rounded-card bg-card";

export function Card({
  children,
  isSelected,
  testID,
}: PropsWithChildren<{ isSelected?: boolean; testID?: string }>) {
  return (
    <View
      testID={testID}
      className={clsx(SHAPE, isSelected ? "border-2 border-brand p-[15px]" : "border border-rule p-4")}
    >
      {children}
    </View>
  );
}

export function LinkCard({ children, onPress }: PropsWithChildren<{ onPress(): void }>) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(SHAPE, "flex-row items-center border border-rule p-4 active:opacity-70")}
    >
      <View className="flex-1 gap-2">{children}</View>
      <Icon name="chevron-right" colour="quiet" />
    </Pressable>
  );
}

/** A title over quiet lines, with a pill or a figure beside it. */
export function CardTitle({
  title,
  lines = [],
  children,
}: {
  title: string;
  lines?: (string | false | null | undefined)[];
  children?: ReactNode;
}) {
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text kind="strong">{title}</Text>
        {children}
      </View>
      {lines.map((line, at) => (line ? <Hint key={at}>{line}</Hint> : null))}
    </View>
  );
}

export function Figures({ figures }: { figures: [label: string, value: string][] }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 border-t border-rule pt-3">
      {figures.map(([label, value]) => (
        <View key={label} className="max-w-full">
          <Text kind="tiny" tone="quiet">
            {label}
          </Text>
          <Text className="font-bold">{value}</Text>
        </View>
      ))}
    </View>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2 pt-2">
      <Text kind="section">{title}</Text>
      {children}
    </View>
  );
}
