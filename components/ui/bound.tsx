import type { ReactElement } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** What to say when the schema refuses the text for its form. */
  invalid?: string;
  children(input: { value: string; onChangeText(text: string): void; error?: string }): ReactElement;
};

/** Ties any of the kit's inputs to a field of a form, and words the field's error. */
export function Bound<Values extends FieldValues, Output>({
  control,
  name,
  invalid,
  children,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const value = String(field.value ?? "");
  const { error } = fieldState;

  function describe() {
    if (error?.type === "refusal") return error.message;
    if (!value.trim()) return t("field.required");
    return invalid ?? t(error?.type === "too_big" ? "field.tooLong" : "error.invalid_input");
  }

  return children({ value, onChangeText: field.onChange, error: error && describe() });
}
