import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ExpenseTitle } from "@/components/expenses/expense-title";
import { ReceiptLink } from "@/components/expenses/receipt-link";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Segments } from "@/components/ui/choices";
import { ListPage } from "@/components/ui/list-page";
import { Notice } from "@/components/ui/notice";
import { PageTitle } from "@/components/ui/page";
import { StatusPill } from "@/components/ui/status";
import { useExpenses } from "@/hooks/use-expenses";
import { useScreens } from "@/hooks/use-screens";
import type { Expense } from "@shared/schemas/expenses";
import { REVIEW_STATUSES, type ReviewStatus } from "@shared/vocabulary";

const FILTERS = ["all", ...REVIEW_STATUSES] as const;

function OwnExpense({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const { reviewerName: name } = expense;
  return (
    <Card testID="expense">
      <ExpenseTitle expense={expense}>
        <StatusPill status={expense.status} />
      </ExpenseTitle>
      {expense.status === "rejected" && (
        <Notice
          tone="error"
          title={name ? t("review.by.rejected", { name }) : t("day.rejected")}
          text={expense.rejectReason ?? ""}
        >
          <Button
            look="chip"
            icon="edit-2"
            label={t("expenses.edit")}
            onPress={() => screens.navigate("ExpenseForm", { expense })}
          />
        </Notice>
      )}
      <ReceiptLink url={expense.receiptUrl} />
    </Card>
  );
}

export function Expenses() {
  const { t } = useTranslation();
  const screens = useScreens();
  const [filter, setFilter] = useState<ReviewStatus | "all">("all");
  const list = useExpenses(filter === "all" ? undefined : filter);
  const options = FILTERS.map((value) => ({ value, label: t(value === "all" ? "all" : `status.${value}`) }));
  return (
    <ListPage
      list={list}
      header={
        <>
          <PageTitle title={t("tab.expenses")} />
          <Button icon="plus" label={t("expenses.add")} onPress={() => screens.navigate("ExpenseForm", {})} />
          <Segments<typeof filter>
            label={t("expenses.filter")}
            options={options}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      empty={{ icon: "credit-card", title: t("expenses.empty"), hint: t("expenses.emptyHint") }}
      renderRow={(expense) => <OwnExpense expense={expense} />}
    />
  );
}
