import { useTranslation } from "react-i18next";
import { CardTitle, LinkCard } from "@/components/ui/card";
import { ListPage } from "@/components/ui/list-page";
import { PageTitle } from "@/components/ui/page";
import { usePayslips } from "@/hooks/use-payslips";
import { useScreens } from "@/hooks/use-screens";
import { useZone } from "@/hooks/use-signed-in";
import { showDay, showMoney, showPeriod } from "@/lib/i18n/format";
import type { Payslip } from "@shared/schemas/worker-files";

function PayslipCard({ payslip }: { payslip: Payslip }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const zone = useZone();
  const file = {
    url: payslip.pdfUrl,
    name: `${t("payslips.fileName", { date: payslip.periodEnd })}.pdf`,
    type: "application/pdf",
  };
  return (
    <LinkCard onPress={() => screens.navigate("FileViewer", { title: t("payslips.one"), file })}>
      <CardTitle
        title={showPeriod(payslip.periodStart, payslip.periodEnd)}
        lines={[
          t("payslips.net", { amount: showMoney({ amount: payslip.netAmount, currency: payslip.currency }) }),
          t("payslips.issued", { date: showDay(zone, payslip.issuedAt) }),
        ]}
      />
    </LinkCard>
  );
}

export function Payslips() {
  const { t } = useTranslation();
  return (
    <ListPage
      list={usePayslips()}
      header={<PageTitle title={t("tab.payslips")} />}
      empty={{ icon: "file-text", title: t("payslips.empty"), hint: t("payslips.emptyHint") }}
      renderRow={(payslip) => <PayslipCard payslip={payslip} />}
    />
  );
}
