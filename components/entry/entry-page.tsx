import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import mark from "@/assets/mark.png";
import { Page } from "../ui/page";
import { Text } from "../ui/text";

export function EntryPage({ title, lead, children }: PropsWithChildren<{ title: string; lead: string }>) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const header = (
    <>
      <View className="items-center gap-2 py-3">
        <Image source={mark} alt="" style={{ width: 72, height: 72 }} />
        <Text kind="strong" tone="brand" className="text-center">
          {t("appName")}
        </Text>
      </View>
      <View className="gap-0.5 rounded-control border-b-4 border-gold bg-brand p-4">
        <Text kind="lead" role="heading" tone="on-fill">
          {title}
        </Text>
        <Text kind="small" tone="on-fill">
          {lead}
        </Text>
      </View>
    </>
  );
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <Page header={header}>{children}</Page>
    </View>
  );
}
