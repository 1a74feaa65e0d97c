import { clsx } from "clsx";
import { Pressable, Switch, View } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { Labelled, type Labelling } from "./field";
import { Icon } from "./icon";
import { Hint, Text } from "./text";

export type Option<Value> = { value: Value; label: string; detail?: string };

type Props<Value> = Labelling & {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
  disabled?: boolean;
};

/** A few short choices side by side. The label is for screen readers. */
export function Segments<Value extends string>({ label, options, value, onChange, disabled }: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx(
        "flex-row flex-wrap rounded-control border border-rule bg-card p-1",
        disabled && "opacity-50",
      )}
    >
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          className={clsx(
            "min-h-11 min-w-11 max-w-full grow items-center justify-center rounded-field px-2 active:opacity-70",
            option.value === value && "bg-brand",
          )}
        >
          <Text kind="label" tone={option.value === value ? "on-fill" : "quiet"}>
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

/** Choices with room for a longer name and a detail. */
export function Picker<Value extends string>({ options, value, onChange, ...labelling }: Props<Value>) {
  return (
    <Labelled {...labelling}>
      <View role="radiogroup" aria-label={labelling.label} className="gap-2">
        {options.map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            className={clsx(
              "min-h-12 flex-row items-center gap-3 rounded-field border bg-page px-3 py-2 active:opacity-70",
              option.value === value ? "border-brand" : "border-edge",
            )}
          >
            <Icon
              name={option.value === value ? "check-circle" : "circle"}
              colour={option.value === value ? "brand" : "edge"}
            />
            <View className="flex-1">
              <Text className="font-bold">{option.label}</Text>
              {option.detail ? <Hint>{option.detail}</Hint> : null}
            </View>
          </Pressable>
        ))}
      </View>
    </Labelled>
  );
}

type Switchable = { label: string; isOn: boolean; onChange(isOn: boolean): unknown; disabled?: boolean };

/** `isMixed` is for a box that stands for several others, some of them ticked. */
export function Checkbox({ label, isOn, isMixed, onChange, disabled }: Switchable & { isMixed?: boolean }) {
  const isFilled = isOn || isMixed;
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isOn || (isMixed ? "mixed" : false)}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      className={clsx(
        "-m-2.5 h-11 w-11 items-center justify-center active:opacity-70",
        disabled && "opacity-50",
      )}
    >
      <View
        className={clsx(
          "h-6 w-6 items-center justify-center rounded-box border-2",
          isFilled ? "border-brand bg-brand" : "border-edge",
        )}
      >
        {isFilled && <Icon name={isOn ? "check" : "minus"} colour="on-fill" size={16} />}
      </View>
    </Pressable>
  );
}

export function Toggle({ label, hint, isOn, onChange, disabled }: Switchable & { hint?: string }) {
  const { brand, edge, page } = usePalette();
  // The web's switch has a colour of its own for the thumb when on.
  const colours = { trackColor: { true: brand, false: edge }, thumbColor: page, activeThumbColor: page };
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <Text>{label}</Text>
        {hint ? <Hint>{hint}</Hint> : null}
      </View>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={(on) => void onChange(on)}
        disabled={disabled}
        hitSlop={12}
        {...colours}
      />
    </View>
  );
}
