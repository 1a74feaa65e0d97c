import { useTranslation } from "react-i18next";
import { describeValues } from "@/components/hours/entry-remarks";
import { Card, CardTitle } from "@/components/ui/card";
import { ListPage } from "@/components/ui/list-page";
import { useEntryHistory } from "@/hooks/use-hours";
import type { ScreenProps } from "@/hooks/use-screens";
import { useZone } from "@/hooks/use-signed-in";
import { dotted, showDate, showMoment } from "@/lib/i18n/format";

export function EntryHistory({ route }: ScreenProps<"EntryHistory">) {
  const { t } = useTranslation();
  const zone = useZone();
  return (
    <ListPage
      list={useEntryHistory(route.params.id)}
      renderRow={({ action, at, actorName, values, reason }) => (
        <Card>
          <CardTitle
            title={t(`history.${action}`)}
            lines={[
              dotted(showMoment(zone, at), actorName),
              values && dotted(showDate(values.workDate, "day"), describeValues(values)),
              reason,
            ]}
          />
        </Card>
      )}
    />
  );
}
