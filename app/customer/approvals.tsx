import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ReviewList } from "@/components/review/review-list";
import { nameEntry, ReviewedHours } from "@/components/review/reviewed-hours";
import { Button } from "@/components/ui/button";
import { CardTitle } from "@/components/ui/card";
import { Segments } from "@/components/ui/choices";
import { PageTitle } from "@/components/ui/page";
import { Tiles } from "@/components/ui/tiles";
import { useInboxCounts, usePendingExpenses, usePendingHours } from "@/hooks/use-review";
import { useScreens } from "@/hooks/use-screens";
import { useSignedIn } from "@/hooks/use-signed-in";
import { dotted, showDate, showHours, showMoney, showNumber } from "@/lib/i18n/format";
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
      reasons={REASONS.map((reason) => t(`review.reason.${reason}`))}
      total={(entries) => showHours(totalHours(entries))}
      nameOf={nameEntry}
      renderItem={(entry, checkbox) => <ReviewedHours entry={entry}>{checkbox}</ReviewedHours>}
    />
  );
}

function ExpensesInbox({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const [screens, list] = [useScreens(), usePendingExpenses()];
  const view = (url: string) =>
    screens.navigate("FileViewer", {
      title: t("receipt.title"),
      file: { url, name: "receipt.jpg", type: "image/jpeg" },
    });
  return (
    <ReviewList<Expense>
      kind="expenses"
      list={list}
      header={header}
      total={(expenses) => totalsByCurrency(expenses).map(showMoney).join(" + ")}
      nameOf={showMoney}
      renderItem={(expense, checkbox) => (
        <>
          <CardTitle
            title={showMoney(expense)}
            lines={[
              dotted(showDate(expense.expenseDate), t(`category.${expense.category}`), expense.orderTitle),
              expense.description,
            ]}
          >
            {checkbox}
          </CardTitle>
          <Button
            look="chip"
            icon="image"
            label={t("receipt.view")}
            onPress={() => view(expense.receiptUrl)}
          />
        </>
      )}
    />
  );
}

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
            { label: t("status.pending"), figure: String(data.entries) },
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
