import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { EntryStatus } from "@shared/vocabulary";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const LOOKS: Record<EntryStatus, { fill: string; icon: IconName }> = {
  draft: { fill: "bg-draft", icon: "edit-2" },
  pending: { fill: "bg-pending", icon: "clock" },
  approved: { fill: "bg-approved", icon: "check" },
  rejected: { fill: "bg-rejected", icon: "x" },
};

/** Every status in the app borrows the look of one of an entry's four. */
const LOOKS_LIKE = {
  ...({ draft: "draft", ended: "draft", closed: "draft" } as const),
  ...({
    pending: "pending",
    candidate: "pending",
    open: "pending",
    requested: "pending",
    processing: "pending",
    expiring: "pending",
  } as const),
  ...({ approved: "approved", active: "approved", staffed: "approved", completed: "approved" } as const),
  ...({ rejected: "rejected", refused: "rejected", expired: "rejected" } as const),
};

export function StatusPill({ status }: { status: keyof typeof LOOKS_LIKE }) {
  const { t } = useTranslation();
  return (
    <View className={clsx("max-w-full rounded-full px-2.5 py-1", LOOKS[LOOKS_LIKE[status]].fill)}>
      <Text kind="tiny" tone="on-fill">
        {t(`status.${status}`)}
      </Text>
    </View>
  );
}

/** Each status has its own sign inside the dot, so that colour is never the only clue. */
export function StatusDot({ status }: { status: EntryStatus }) {
  const { fill, icon } = LOOKS[status];
  return (
    <View testID={`dot-${status}`} className={clsx("h-4 w-4 items-center justify-center rounded-full", fill)}>
      <Icon name={icon} colour="on-fill" size={11} />
    </View>
  );
}
