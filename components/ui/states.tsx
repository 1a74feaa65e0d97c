import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "./card";
import { Icon, Spinner, type IconName } from "./icon";
import { Failure } from "./notice";
import { Hint, Text } from "./text";

export type Emptiness = { icon: IconName; title: string; hint: string };

export function EmptyState({ icon, title, hint }: Emptiness) {
  return (
    <Card>
      <View className="items-center gap-1.5 py-2">
        <Icon name={icon} colour="quiet" size={28} />
        <Text kind="strong" className="text-center">
          {title}
        </Text>
        <Hint className="text-center">{hint}</Hint>
      </View>
    </Card>
  );
}

export type Loadable<Data> = Pick<UseQueryResult<Data>, "data" | "error" | "isPaused"> & {
  refetch(): Promise<unknown>;
};

/** Says why there is nothing to show, or that what is shown could not be refreshed. */
export function LoadState({ query }: { query: Loadable<unknown> }) {
  const { t } = useTranslation();
  if (query.error && !query.isPaused) return <Failure error={query.error} onRetry={query.refetch} />;
  if (query.data !== undefined) return null;
  if (query.isPaused)
    return <EmptyState icon="cloud-off" title={t("notCached.title")} hint={t("notCached.hint")} />;
  return (
    <View className="p-6">
      <Spinner />
    </View>
  );
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}) {
  return (
    <>
      <LoadState query={query} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}
