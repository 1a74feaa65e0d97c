import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { dotted, showDate, showMoney } from "@/lib/i18n/format";
import type { Expense } from "@shared/schemas/expenses";
import { CardTitle } from "../ui/card";

export function ExpenseTitle({ expense, children }: PropsWithChildren<{ expense: Expense }>) {
  const { t } = useTranslation();
  const { expenseDate, category, orderTitle, description } = expense;
  return (
    <CardTitle
      title={showMoney(expense)}
      lines={[dotted(showDate(expenseDate), t(`category.${category}`), orderTitle), description]}
    >
      {children}
    </CardTitle>
  );
}
