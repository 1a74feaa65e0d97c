import { useTranslation } from "react-i18next";
import { Card, CardTitle, LinkCard } from "@/components/ui/card";
import { ListPage } from "@/components/ui/list-page";
import { StatusPill } from "@/components/ui/status";
import { Text } from "@/components/ui/text";
import { useOrderAssignments, useOrders } from "@/hooks/use-orders";
import type { ScreenProps } from "@/hooks/use-screens";
import { dotted, showPeriod } from "@/lib/i18n/format";

export function OrderDetail({ route, navigation }: ScreenProps<"OrderDetail">) {
  const { t } = useTranslation();
  const opened = route.params.order;
  // A decision on a candidate can change the order's status while this screen is open.
  const order = useOrders().data?.find(({ id }) => id === opened.id) ?? opened;
  const assignments = useOrderAssignments(order.id);

  const header = (
    <>
      <Card>
        <CardTitle
          title={order.title}
          lines={[dotted(order.site, order.reference), showPeriod(order.startDate, order.endDate)]}
        >
          <StatusPill status={order.status} />
        </CardTitle>
      </Card>
      <Text kind="section">{t("inbox.workers")}</Text>
    </>
  );

  return (
    <ListPage
      list={assignments}
      header={header}
      empty={{ icon: "users", title: t("orders.noWorkers"), hint: t("orders.noWorkersHint") }}
      renderRow={({ id, workerName, status, rejectReason }) => {
        const title = (
          <CardTitle title={workerName} lines={[rejectReason]}>
            <StatusPill status={status} />
          </CardTitle>
        );
        return status === "candidate" ? (
          <LinkCard onPress={() => navigation.navigate("CandidateReview", { id })}>{title}</LinkCard>
        ) : (
          <Card>{title}</Card>
        );
      }}
    />
  );
}
