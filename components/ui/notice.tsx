import { clsx } from "clsx";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOnline } from "@/hooks/use-online";
import { Unanswered } from "@/lib/api/api";
import { describeFailure } from "@/lib/i18n/failures";
import { Button } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const TONES = {
  info: { box: "border-brand bg-brand-tint", colour: "brand", icon: "info" },
  warning: { box: "border-pending bg-pending-tint", colour: "pending", icon: "alert-triangle" },
  error: { box: "border-rejected bg-rejected-tint", colour: "rejected", icon: "alert-circle" },
} as const;

type Props = PropsWithChildren<{
  text: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** "alert" for what a screen reader should say as it appears, and "timer" for a countdown. */
  role?: "alert" | "timer";
}>;

export function Notice({ text, title, tone = "info", icon, role, children }: Props) {
  const look = TONES[tone];
  return (
    <View className={clsx("gap-2 rounded-field border p-3", look.box)}>
      <View
        accessible
        role={role}
        aria-live={role === "alert" ? "polite" : undefined}
        className="flex-row items-center gap-2.5"
      >
        <Icon name={icon ?? look.icon} colour={look.colour} size={18} />
        <View className="flex-1">
          {title ? <Text kind="label">{title}</Text> : null}
          <Text kind="small">{text}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

/** A small line with an icon, for what is worth knowing but stops nothing. */
export function Remark({
  text,
  icon = "alert-triangle",
  tone = "pending",
}: {
  text: string;
  icon?: IconName;
  tone?: "pending" | "quiet" | "rejected" | "approved";
}) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} colour={tone} size={15} />
      <Text kind="small" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function OfflineBanner() {
  const { t } = useTranslation();
  return useOnline() ? null : <Notice role="alert" tone="warning" icon="wifi-off" text={t("offline")} />;
}

/** A timeout or a 5xx comes with a way to try again. */
export function Failure({ error, onRetry }: { error: unknown; onRetry?(): unknown }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const reason = error instanceof Unanswered ? error.reason : undefined;
  if (!error || (reason === "offline" && isOnline)) return null;
  return (
    <Notice role="alert" tone="error" text={describeFailure(error)}>
      {reason === "failed" && onRetry && (
        <Button look="chip" icon="refresh-cw" label={t("retry")} onPress={onRetry} />
      )}
    </Notice>
  );
}
