import { clsx } from "clsx";
import type { DateFieldProps } from "./date-field";
import { inputBox, Labelled } from "./field";

export function DateField({ value, onChangeText, latest, label, error, hint }: DateFieldProps) {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        max={latest}
        onChange={(event) => onChangeText(event.target.value)}
        className={clsx(inputBox(Boolean(error)), "w-full min-w-0 px-3 font-system text-body text-ink")}
      />
    </Labelled>
  );
}
