import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ReceiptField } from "@/components/expenses/receipt-field";
import { useExpenseForm } from "@/components/expenses/use-expense-form";
import { Bound } from "@/components/ui/bound";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Picker } from "@/components/ui/choices";
import { DateField } from "@/components/ui/date-field";
import { Field, FieldError } from "@/components/ui/field";
import { Failure, Notice } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { Loaded } from "@/components/ui/states";
import { useOwnAssignments } from "@/hooks/use-orders";
import type { ScreenProps } from "@/hooks/use-screens";
import { dotted, showPeriod } from "@/lib/i18n/format";
import { isPlaced } from "@shared/rules/assignments";
import type { Expense } from "@shared/schemas/expenses";
import type { Assignment } from "@shared/schemas/orders";
import { EXPENSE_CATEGORIES } from "@shared/vocabulary";

function Fields({ expense, assignments }: { expense?: Expense; assignments: Assignment[] }) {
  const { t } = useTranslation();
  const { control, photo, attach, today, submit, isSaving, failure, formState } = useExpenseForm(
    expense,
    assignments,
  );
  const { error: receiptError } = useController({ control, name: "receiptUrl" }).fieldState;
  const receiptProblem =
    receiptError && (receiptError.type === "refusal" ? receiptError.message : t("error.receipt_required"));
  const jobs = assignments.map((one) => ({
    value: one.id,
    label: one.orderTitle,
    detail: dotted(one.companyName, showPeriod(one.startDate, one.endDate)),
  }));
  const categories = EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }));
  return (
    <>
      {expense?.rejectReason ? (
        <Notice tone="error" title={t("day.rejected")} text={expense.rejectReason} />
      ) : null}
      {jobs.length === 0 && <Notice tone="warning" text={t("error.assignment_not_active")} />}
      <Card>
        <Bound control={control} name="assignmentId">
          {({ onChangeText, ...input }) => (
            <Picker label={t("assignment")} options={jobs} onChange={onChangeText} {...input} />
          )}
        </Bound>
        <Bound control={control} name="expenseDate">
          {(input) => <DateField label={t("date")} latest={today} {...input} />}
        </Bound>
        <Bound control={control} name="amount" invalid={t("field.amount")}>
          {(input) => <Field label={t("expenses.amount")} inputMode="decimal" {...input} />}
        </Bound>
        <Bound control={control} name="currency" invalid={t("field.currency")}>
          {(input) => (
            <Field
              label={t("expenses.currency")}
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={3}
              {...input}
            />
          )}
        </Bound>
        <Bound control={control} name="category">
          {({ onChangeText, ...input }) => (
            <Picker label={t("expenses.category")} options={categories} onChange={onChangeText} {...input} />
          )}
        </Bound>
        <Bound control={control} name="description">
          {(input) => <Field label={t("expenses.description")} multiline {...input} />}
        </Bound>
      </Card>
      <Card>
        <ReceiptField photo={photo} storedUrl={expense?.receiptUrl} error={receiptProblem} onPhoto={attach} />
      </Card>
      {Object.keys(formState.errors).some((name) => name !== "receiptUrl") && (
        <FieldError text={t("error.invalid_input")} />
      )}
      <Failure error={failure} onRetry={submit} />
      <Button label={t(expense ? "resubmit" : "submit")} busy={isSaving} onPress={submit} />
    </>
  );
}

export function ExpenseForm({ route }: ScreenProps<"ExpenseForm">) {
  return (
    <Page>
      <Loaded query={useOwnAssignments()}>
        {(assignments) => (
          <Fields
            expense={route.params.expense}
            assignments={assignments.filter(({ status }) => isPlaced(status))}
          />
        )}
      </Loaded>
    </Page>
  );
}
