import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ExpenseTitle } from "@/components/expenses/expense-title";
import { ReceiptLink } from "@/components/expenses/receipt-link";
import { ReviewList } from "@/components/review/review-list";
import { nameEntry, ReviewedHours } from "@/components/review/reviewed-hours";
import { Button } from "@/components/ui/button";
import { Segments } from "@/components/ui/choices";
import { PageTitle } from "@/components/ui/page";
import { Tiles } from "@/components/ui/tiles";
import { useInboxCounts, usePendingExpenses, usePendingHours } from "@/hooks/use-review";
import { useScreens } from "@/hooks/use-screens";
import { useSignedIn } from "@/hooks/use-signed-in";
import { showHours, showMoney, showNumber } from "@/lib/i18n/format";
import { totalHours, totalsByCurrency } from "@shared/rules/totals";
import type { Expense } from "@shared/schemas/expenses";
import type { ReviewedEntry } from "@shared/schemas/hours";

const KINDS = ["hours", "expenses"] as const;
const REASONS = ["times", "break", "site", "absent"] as const;

function HoursInbox({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  return (
    <ReviewList<ReviewedEntry>
      kind="hours"
      list={usePendingHours()}
      header={header}
      commonReasons={REASONS.map((reason) => t(`review.reason.${reason}`))}
      total={(entries) => showHours(totalHours(entries))}
      nameOf={nameEntry}
      renderItem={(entry, checkbox) => <ReviewedHours entry={entry}>{checkbox}</ReviewedHours>}
    />
  );
}

const ExpensesInbox = ({ header }: { header: ReactNode }) => (
  <ReviewList<Expense>
    kind="expenses"
    list={usePendingExpenses()}
    header={header}
    total={(expenses) => totalsByCurrency(expenses).map(showMoney).join(" + ")}
    nameOf={showMoney}
    renderItem={(expense, checkbox) => (
      <>
        <ExpenseTitle expense={expense}>{checkbox}</ExpenseTitle>
        <ReceiptLink url={expense.receiptUrl} />
      </>
    )}
  />
);

export function Approvals() {
  const { t } = useTranslation();
  const [{ user }, { data }, screens] = [useSignedIn(), useInboxCounts(), useScreens()];
  const [kind, setKind] = useState<(typeof KINDS)[number]>("hours");
  const header = (
    <>
      <PageTitle title={t("tab.approvals")} subtitle={user.companyName}>
        <Button look="chip" label={t("decided.title")} onPress={() => screens.navigate("Decided")} />
      </PageTitle>
      {data && (
        <Tiles
          tiles={[
            { label: t("inbox.entries"), figure: String(data.entries) },
            { label: t("tab.hours"), figure: showNumber(data.hours) },
            { label: t("tab.expenses"), figure: String(data.expenses) },
          ]}
        />
      )}
      <Segments
        label={t("inbox.kind")}
        options={KINDS.map((value) => ({ value, label: t(`tab.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
    </>
  );
  return kind === "hours" ? <HoursInbox header={header} /> : <ExpensesInbox header={header} />;
}
