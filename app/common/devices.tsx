import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card, CardTitle } from "@/components/ui/card";
import { ListPage } from "@/components/ui/list-page";
import { Failure } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useDevices, useEndDevice } from "@/hooks/use-account";
import { useZone } from "@/hooks/use-signed-in";
import { confirm } from "@/lib/feedback";
import { showMoment } from "@/lib/i18n/format";

export function Devices() {
  const { t } = useTranslation();
  const zone = useZone();
  const devices = useDevices();
  const end = useEndDevice();

  async function askToEnd(id: string, name: string) {
    if (
      await confirm({
        title: t("signOut.title"),
        body: name,
        confirm: t("signOut.action"),
        isDestructive: true,
      })
    )
      end.run(id);
  }

  return (
    <ListPage
      list={devices}
      renderRow={({ id, deviceName, createdAt, lastUsedAt, current }) => {
        const name = deviceName ?? t("devices.unknown");
        return (
          <Card testID="device">
            <CardTitle
              title={name}
              lines={[
                t("devices.since", { time: showMoment(zone, createdAt) }),
                t("devices.lastUsed", { time: showMoment(zone, lastUsedAt) }),
              ]}
            >
              {current && (
                <Text kind="label" tone="brand">
                  {t("devices.current")}
                </Text>
              )}
            </CardTitle>
            {end.input === id && <Failure error={end.error} onRetry={end.retry} />}
            {!current && (
              <Button
                look="danger"
                label={t("signOut.action")}
                busy={end.isPending && end.input === id}
                onPress={() => askToEnd(id, name)}
              />
            )}
          </Card>
        );
      }}
    />
  );
}
