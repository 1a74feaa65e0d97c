import type { PropsWithChildren, ReactNode } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { useRefreshing } from "@/hooks/use-refreshing";
import { IconButton } from "./button";
import { OfflineBanner } from "./notice";
import { Hint, Text } from "./text";

export const KEYBOARD_FRIENDLY = {
  keyboardShouldPersistTaps: "handled",
  automaticallyAdjustKeyboardInsets: true,
} as const;

/** A tab's own title. Screens pushed over the tabs have the navigator's header instead. */
export function PageTitle({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle?: string | null }>) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="max-w-full">
        <Text kind="title" maxFontSizeMultiplier={1.4} className="web:text-[length:min(1.75rem,39px)]">
          {title}
        </Text>
        {subtitle ? <Hint>{subtitle}</Hint> : null}
      </View>
      {children}
    </View>
  );
}

export function Page({
  header,
  onRefresh,
  children,
}: PropsWithChildren<{ header?: ReactNode; onRefresh?(): Promise<unknown> }>) {
  const refreshing = useRefreshing(onRefresh);
  return (
    <ScrollView
      {...KEYBOARD_FRIENDLY}
      tabIndex={0}
      refreshControl={onRefresh && <RefreshControl {...refreshing} />}
      className="flex-1 bg-page"
      contentContainerClassName="gap-3 p-4 pb-8"
    >
      {header}
      <OfflineBanner />
      {children}
    </ScrollView>
  );
}

type StepperProps = {
  title: string;
  subtitle?: string;
  labels: [previous: string, next: string];
  onStep(step: 1 | -1): void;
};

export function Stepper({ title, subtitle, labels, onStep }: StepperProps) {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon="chevron-left" label={labels[0]} onPress={() => onStep(-1)} />
      <View aria-live="polite" className="flex-1">
        <Text kind="section" className="text-center">
          {title}
        </Text>
        {subtitle ? <Hint className="text-center">{subtitle}</Hint> : null}
      </View>
      <IconButton icon="chevron-right" label={labels[1]} onPress={() => onStep(1)} />
    </View>
  );
}
