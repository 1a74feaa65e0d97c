import { zodResolver } from "@hookform/resolvers/zod";
import type { QueryKey } from "@tanstack/react-query";
import { useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import type * as z from "zod";
import { toast } from "@/lib/feedback";
import { t } from "@/lib/i18n";
import { describeFailure } from "@/lib/i18n/failures";
import { isRefusal } from "@shared/errors";
import { useAction } from "./use-action";
import { useLeaveGuard } from "./use-leave-guard";

type Options<Values, Output> = {
  schema: z.ZodType<Output, Values>;
  start: DefaultValues<Values>;
  save(values: Output): Promise<unknown>;
  refreshes?: QueryKey;
  savedText?: string;
  /** For what the form holds outside its fields, such as a photo. */
  hasUnsavedFile?: boolean;
};

/** A screen-sized form that goes back once it is saved, and keeps all that was typed when it is not. */
export function useSavingForm<Values extends FieldValues, Output>(options: Options<Values, Output>) {
  const { schema, start, save, refreshes, savedText, hasUnsavedFile = false } = options;
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues: start });
  const { leaveSaved } = useLeaveGuard(form.formState.isDirty || hasUnsavedFile);

  const fieldOf = (error: unknown) => {
    const field = isRefusal(error) ? error.details.field : undefined;
    return field && field in start ? (field as Path<Values>) : undefined;
  };

  const action = useAction(save, {
    refreshes,
    onDone() {
      toast(savedText ?? t("saved"));
      leaveSaved();
    },
    onError(error) {
      const field = fieldOf(error);
      if (field) form.setError(field, { type: "refusal", message: describeFailure(error) });
    },
  });

  return {
    ...form,
    submit: () => form.handleSubmit((values) => action.run(values))(),
    isSaving: action.isPending,
    failure: fieldOf(action.error) ? null : action.error,
    leaveSaved,
  };
}
