import { randomUUID } from "expo-crypto";
import { useState } from "react";
import * as z from "zod";
import { EXPENSES_KEY } from "@/hooks/use-expenses";
import { useUpload } from "@/hooks/use-files";
import { useSavingForm } from "@/hooks/use-saving-form";
import { useSignedIn, useToday } from "@/hooks/use-signed-in";
import type { LocalFile } from "@/lib/device/files";
import { language, t } from "@/lib/i18n";
import { showNumber } from "@/lib/i18n/format";
import { found } from "@shared/errors";
import { checkClaimDate, covers } from "@shared/rules/assignments";
import { checkAmount } from "@shared/rules/expenses";
import { readAmount } from "@shared/rules/typed-input";
import { expenseInput, type Expense } from "@shared/schemas/expenses";
import { currency, money, text } from "@shared/schemas/fields";
import type { Assignment } from "@shared/schemas/orders";

const schema = expenseInput.extend({
  amount: z
    .string()
    .transform((typed) => readAmount(typed, language()))
    .pipe(money),
  currency,
  receiptUrl: text(),
});

export function useExpenseForm(expense: Expense | undefined, assignments: readonly Assignment[]) {
  const { api, user } = useSignedIn();
  const today = useToday();
  const upload = useUpload();
  const [id] = useState(() => expense?.id ?? randomUUID());
  const [photo, setPhoto] = useState<LocalFile>();
  const [current, another] = assignments.filter((assignment) => covers(assignment, today));

  const form = useSavingForm({
    schema,
    start: {
      assignmentId: expense?.assignmentId ?? (current && !another ? current.id : ""),
      expenseDate: expense?.expenseDate ?? today,
      amount: expense ? showNumber(expense.amount) : "",
      currency: expense?.currency ?? user.agency.defaultCurrency,
      category: expense?.category ?? "travel",
      description: expense?.description ?? "",
      receiptUrl: expense?.receiptUrl ?? "",
      updatedAt: expense?.updatedAt ?? null,
    },
    async save(values) {
      checkAmount(values.amount);
      const assignment = assignments.find((one) => one.id === values.assignmentId);
      checkClaimDate(found(assignment, "assignmentId"), values.expenseDate, today, "expenseDate");
      return api.submitExpense(id, {
        ...values,
        receiptUrl: photo ? await upload(photo) : values.receiptUrl,
      });
    },
    refreshes: EXPENSES_KEY,
    savedText: t("expenses.submitted"),
    hasUnsavedFile: Boolean(photo),
  });

  /** The field holds the photo's name until the upload gives it an address. */
  function attach(taken: LocalFile) {
    setPhoto(taken);
    form.setValue("receiptUrl", taken.name, { shouldValidate: true });
  }

  return { ...form, photo, attach, today };
}
