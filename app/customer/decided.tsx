import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ReviewedHours } from "@/components/review/reviewed-hours";
import { LinkCard } from "@/components/ui/card";
import { Segments } from "@/components/ui/choices";
import { Field } from "@/components/ui/field";
import { ListPage } from "@/components/ui/list-page";
import { StatusPill } from "@/components/ui/status";
import { Hint } from "@/components/ui/text";
import { useDecidedHours } from "@/hooks/use-review";
import type { ScreenProps } from "@/hooks/use-screens";
import { dotted } from "@/lib/i18n/format";
import { describeDecision } from "@/lib/review";

const STATUSES = ["approved", "rejected"] as const;

export function Decided({ navigation }: ScreenProps<"Decided">) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>("approved");
  const [name, setName] = useState("");
  return (
    <ListPage
      list={useDecidedHours(status, name.trim())}
      empty={{ icon: "search", title: t("decided.empty"), hint: t("decided.emptyHint") }}
      header={
        <>
          <Segments
            label={t("decided.title")}
            options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
          <Field label={t("decided.search")} value={name} onChangeText={setName} />
        </>
      }
      renderRow={(entry) => (
        <LinkCard onPress={() => navigation.navigate("EntryHistory", { id: entry.id })}>
          <ReviewedHours entry={entry}>
            <StatusPill status={entry.status} />
          </ReviewedHours>
          <Hint>{dotted(describeDecision(entry), entry.rejectReason)}</Hint>
        </LinkCard>
      )}
    />
  );
}
