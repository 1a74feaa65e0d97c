import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/lib/i18n/failures";
import { isRefusal, orRefusal } from "@shared/errors";
import { APPROVAL, rejection, type Decision } from "@shared/rules/review";
import { Button, ButtonRow } from "../ui/button";
import { Field } from "../ui/field";

type Deciding = { onDecide(decision: Decision): unknown; isBusy?: boolean };

export function DecisionButtons({ onReject, onDecide, isBusy }: Deciding & { onReject(): void }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        look="danger"
        className="grow"
        label={t("review.reject")}
        disabled={isBusy}
        onPress={onReject}
      />
      <Button
        look="approve"
        className="grow"
        label={t("review.approve")}
        busy={isBusy}
        onPress={() => onDecide(APPROVAL)}
      />
    </ButtonRow>
  );
}

type ReasonProps = Deciding & {
  reason: string;
  /** Gets nothing when the customer cancels. */
  onReason(reason?: string): void;
  commonReasons?: string[];
};

export function ReasonForm({ reason, onReason, commonReasons, onDecide, isBusy }: ReasonProps) {
  const { t } = useTranslation();
  const [wasTried, setTried] = useState(false);
  const decision = orRefusal(() => rejection(reason));
  return (
    <>
      {commonReasons && (
        <ButtonRow>
          {commonReasons.map((common) => (
            <Button key={common} look="chip" label={common} onPress={() => onReason(common)} />
          ))}
        </ButtonRow>
      )}
      <Field
        multiline
        label={t("review.reason")}
        value={reason}
        onChangeText={onReason}
        error={wasTried && isRefusal(decision) ? describeFailure(decision) : undefined}
      />
      <ButtonRow>
        <Button
          look="outline"
          className="grow"
          label={t("cancel")}
          disabled={isBusy}
          onPress={() => onReason()}
        />
        <Button
          look="danger"
          className="grow"
          label={t("review.reject")}
          busy={isBusy}
          onPress={() => (isRefusal(decision) ? setTried(true) : onDecide(decision))}
        />
      </ButtonRow>
    </>
  );
}
