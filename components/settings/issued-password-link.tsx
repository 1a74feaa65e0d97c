import { useTranslation } from "react-i18next";
import { useScreens } from "@/hooks/use-screens";
import { useSignedIn } from "@/hooks/use-signed-in";
import { Button } from "../ui/button";

export function IssuedPasswordLink() {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    useSignedIn().user.hasIssuedPassword && (
      <Button
        look="outline"
        icon="key"
        label={t("password.issued")}
        onPress={() => screens.navigate("Password")}
      />
    )
  );
}
