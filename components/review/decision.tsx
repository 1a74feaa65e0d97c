import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { describeFailure } from "@/lib/i18n/failures";
import { versionOf, type Review } from "@/lib/review";
import { isRefusal, orRefusal } from "@shared/errors";
import { APPROVAL, rejection } from "@shared/rules/review";
import type { Seen } from "@shared/schemas/fields";
import { Button, ButtonRow } from "../ui/button";
import { Field } from "../ui/field";
import { Spinner } from "../ui/icon";
import { Failure, Notice } from "../ui/notice";
import { StatusPill } from "../ui/status";

export function DecisionControls({
  review,
  item,
  reasons,
}: {
  review: Review;
  item: Seen;
  reasons: string[];
}) {
  const { t } = useTranslation();
  const card = useStore(review.state, ({ cards }) => cards.get(versionOf(item)));
  const [refused, setRefused] = useState<unknown>();
  const type = (reason: string) => review.setCard(item, { step: "rejecting", reason });

  if (card?.step === "overtaken") return <Notice tone="warning" text={card.text} />;
  if (card?.step === "decided") {
    return (
      <View className="min-h-[50px] flex-row items-center gap-2">
        <StatusPill status={card.status} />
        {!card.isConfirmed && <Spinner />}
      </View>
    );
  }
  if (card?.step === "rejecting") {
    const decision = orRefusal(() => rejection(card.reason));
    return (
      <>
        <ButtonRow>
          {reasons.map((reason) => (
            <Button key={reason} look="chip" label={reason} onPress={() => type(reason)} />
          ))}
        </ButtonRow>
        <Field
          multiline
          label={t("review.reason")}
          value={card.reason}
          onChangeText={type}
          error={refused === card ? describeFailure(decision) : undefined}
        />
        <ButtonRow>
          <Button
            look="outline"
            className="grow"
            label={t("cancel")}
            onPress={() => review.setCard(item, undefined)}
          />
          <Button
            look="danger"
            className="grow"
            label={t("review.reject")}
            onPress={() => (isRefusal(decision) ? setRefused(card) : review.decide(item, decision))}
          />
        </ButtonRow>
      </>
    );
  }
  return (
    <>
      {card && <Failure error={card.error} onRetry={() => review.decide(item, card.decision)} />}
      <ButtonRow>
        <Button
          look="danger"
          className="grow"
          label={t("review.reject")}
          onPress={() => type(card?.decision.reason ?? "")}
        />
        <Button
          look="approve"
          className="grow"
          label={t("review.approve")}
          onPress={() => review.decide(item, APPROVAL)}
        />
      </ButtonRow>
    </>
  );
}
