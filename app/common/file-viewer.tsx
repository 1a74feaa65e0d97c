import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PdfView } from "@/components/files/pdf-view";
import { Button } from "@/components/ui/button";
import { Failure } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { LoadState } from "@/components/ui/states";
import { toastFailure } from "@/hooks/use-action";
import { useFile } from "@/hooks/use-files";
import type { ScreenProps } from "@/hooks/use-screens";
import { shareFile } from "@/lib/device/files";

export function FileViewer({ route }: ScreenProps<"FileViewer">) {
  const { t } = useTranslation();
  const { title } = route.params;
  const query = useFile(route.params.file);
  const [drawFailure, setDrawFailure] = useState<unknown>();
  const file = query.data;
  if (!file)
    return (
      <Page>
        <LoadState query={query} />
      </Page>
    );
  return (
    <View className="flex-1 bg-page">
      {file.type === "application/pdf" ? (
        <PdfView uri={file.uri} title={title} onError={setDrawFailure} />
      ) : (
        <Image
          source={{ uri: file.uri }}
          accessible
          accessibilityLabel={title}
          contentFit="contain"
          cachePolicy="none"
          onError={setDrawFailure}
          style={{ flex: 1 }}
        />
      )}
      <View className="gap-3 p-4">
        <Failure error={drawFailure} />
        <Button icon="share" label={t("share")} onPress={() => shareFile(file).catch(toastFailure)} />
      </View>
    </View>
  );
}
