import { useTranslation } from "react-i18next";
import { IssuedPasswordLink } from "@/components/settings/issued-password-link";
import { CardTitle, LinkCard } from "@/components/ui/card";
import { ListPage } from "@/components/ui/list-page";
import { Remark } from "@/components/ui/notice";
import { PageTitle } from "@/components/ui/page";
import { StatusPill } from "@/components/ui/status";
import { useOrders } from "@/hooks/use-orders";
import { useScreens } from "@/hooks/use-screens";
import { useSignedIn } from "@/hooks/use-signed-in";
import { showPeriod } from "@/lib/i18n/format";

export function Orders() {
  const { t } = useTranslation();
  const screens = useScreens();
  const orders = useOrders();
  return (
    <ListPage
      list={orders}
      header={
        <>
          <PageTitle title={t("tab.orders")} subtitle={useSignedIn().user.companyName} />
          <IssuedPasswordLink />
        </>
      }
      empty={{ icon: "briefcase", title: t("orders.empty"), hint: t("orders.emptyHint") }}
      renderRow={(order) => (
        <LinkCard onPress={() => screens.navigate("OrderDetail", { order })}>
          <CardTitle
            title={order.title}
            lines={[
              order.site,
              showPeriod(order.startDate, order.endDate),
              t("orders.workers", { count: order.workerCount }),
            ]}
          >
            <StatusPill status={order.status} />
          </CardTitle>
          {order.candidateCount > 0 && (
            <Remark icon="user-plus" text={t("orders.candidates", { count: order.candidateCount })} />
          )}
        </LinkCard>
      )}
    />
  );
}
