import { View } from "react-native";
import { useStore } from "zustand";
import { versionOf, type Review } from "@/lib/review";
import type { Decision } from "@shared/rules/review";
import type { Seen } from "@shared/schemas/fields";
import { Spinner } from "../ui/icon";
import { Failure, Notice } from "../ui/notice";
import { StatusPill } from "../ui/status";
import { DecisionButtons, ReasonForm } from "./decision-form";

type Props = { review: Review; item: Seen; commonReasons?: string[] };

/** The foot of a card in the inbox, which follows what has happened to that card alone. */
export function DecisionControls({ review, item, commonReasons }: Props) {
  const card = useStore(review.state, ({ cards }) => cards.get(versionOf(item)));
  const decide = (decision: Decision) => review.decide(item, decision);
  const type = (reason?: string) =>
    review.setCard(item, reason === undefined ? undefined : { step: "rejecting", reason });

  switch (card?.step) {
    case "overtaken":
      return <Notice tone="warning" text={card.text} />;
    case "decided":
      return (
        <View className="min-h-[50px] flex-row items-center gap-2">
          <StatusPill status={card.status} />
          {!card.isConfirmed && <Spinner />}
        </View>
      );
    case "rejecting":
      return (
        <ReasonForm
          key={versionOf(item)}
          reason={card.reason}
          commonReasons={commonReasons}
          onReason={type}
          onDecide={decide}
        />
      );
    default:
      return (
        <>
          {card && <Failure error={card.error} onRetry={() => decide(card.decision)} />}
          <DecisionButtons onReject={() => type(card?.decision.reason ?? "")} onDecide={decide} />
        </>
      );
  }
}
