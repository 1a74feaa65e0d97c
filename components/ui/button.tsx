import { clsx } from "clsx";
import type { PropsWithChildren } from "react";
import { Pressable, View } from "react-native";
import { Icon, Spinner, type IconName } from "./icon";
import { Text } from "./text";

const LOOKS = {
  primary: ["min-h-[50px] bg-brand px-4", "on-fill"],
  approve: ["min-h-[50px] bg-approved px-4", "on-fill"],
  outline: ["min-h-[50px] border border-brand px-4", "brand"],
  danger: ["min-h-[50px] border border-rejected px-4", "rejected"],
  chip: ["min-h-11 border border-edge px-3", "ink"],
  link: ["min-h-11 min-w-11 px-2", "brand"],
} as const;

type Props = {
  label: string;
  onPress(): unknown;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
};

export function Button({ label, onPress, look = "primary", icon, disabled, busy, className }: Props) {
  const [shape, tone] = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        "max-w-full flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70",
        shape,
        disabled && "opacity-50",
        className,
      )}
    >
      {busy ? <Spinner colour={tone} /> : icon && <Icon name={icon} colour={tone} size={18} />}
      <Text
        kind={look === "chip" || look === "link" ? "label" : "strong"}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Buttons side by side, which stack when large text leaves no room. Give each the class "grow". */
export const ButtonRow = ({ children }: PropsWithChildren) => (
  <View className="flex-row flex-wrap gap-2.5">{children}</View>
);

/** With `isOn`, it is a switch. */
export function IconButton({
  label,
  icon,
  onPress,
  isOn,
}: Pick<Props, "label" | "onPress"> & { icon: IconName; isOn?: boolean }) {
  return (
    <Pressable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        "h-11 w-11 items-center justify-center rounded-control border active:opacity-70",
        isOn ? "border-brand bg-brand" : "border-rule bg-card",
      )}
    >
      <Icon name={icon} colour={isOn ? "on-fill" : "ink"} />
    </Pressable>
  );
}
