import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useScreens } from "@/hooks/use-screens";

export function ReceiptLink({ url }: { url: string }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const title = t("receipt.title");
  const file = { url, name: `${title}.jpg`, type: "image/jpeg" };
  return (
    <Button
      look="chip"
      icon="image"
      label={t("receipt.view")}
      onPress={() => screens.navigate("FileViewer", { title, file })}
    />
  );
}
