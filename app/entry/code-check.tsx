import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { EntryPage } from "@/components/entry/entry-page";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Field, VERBATIM } from "@/components/ui/field";
import { Failure, Notice } from "@/components/ui/notice";
import { useAction } from "@/hooks/use-action";
import { useCountdown } from "@/hooks/use-countdown";
import { admit, showSignIn } from "@/lib/session/session";
import type { SessionState } from "@/lib/session/session-state";
import { isRefusal } from "@shared/errors";
import { SECOND_MS, SIGN_IN_LIMITS } from "@shared/limits";
import { normalCode } from "@shared/rules/sign-in";
import type { CodeMethod } from "@shared/vocabulary";

const waitIn = (error: unknown) => (isRefusal(error) && error.details.retryAfterSeconds) || 0;

export function CodeCheck({ waiting }: { waiting: Extract<SessionState, { phase: "awaitingCode" }> }) {
  const { t } = useTranslation();
  const [method, setMethod] = useState<CodeMethod>(waiting.method);
  const [code, setCode] = useState("");
  const [lock, resend] = [useCountdown(), useCountdown()];
  const isRecovery = method === "recovery";

  const check = useAction(async (typed: string) => admit(await waiting.api.passCode(method, typed)), {
    onError(error) {
      lock.start(waitIn(error));
      if (isRefusal(error) && !isRecovery) setCode("");
    },
  });
  const sms = useAction(waiting.api.sendSmsCode, {
    onDone: () => resend.start(SIGN_IN_LIMITS.smsResendMs / SECOND_MS),
    onError: (error) => resend.start(waitIn(error)),
  });
  const sendSms = sms.run;
  useEffect(() => {
    if (waiting.method === "sms") sendSms();
  }, [waiting.method, sendSms]);

  const verify = (typed: string) => normalCode(typed) && !check.isPending && check.run(typed);
  function type(typed: string) {
    setCode(typed);
    if (!isRecovery && normalCode(typed).length === SIGN_IN_LIMITS.codeDigits) verify(typed);
  }

  return (
    <EntryPage title={t("code.title")} lead={t(`code.lead.${method}`)}>
      <Card>
        <Field
          {...VERBATIM}
          autoFocus
          label={t(isRecovery ? "code.recoveryLabel" : "code.label")}
          value={code}
          onChangeText={type}
          editable={!lock.isRunning}
          inputMode={isRecovery ? "text" : "numeric"}
          autoComplete="one-time-code"
          onSubmitEditing={() => verify(code)}
        />
        {lock.isRunning && (
          <Notice role="timer" tone="error" icon="lock" text={t("code.locked", { time: lock.time })} />
        )}
        {[check, sms].map(
          ({ error, retry }, at) => !waitIn(error) && <Failure key={at} error={error} onRetry={retry} />,
        )}
        <Button
          label={t("code.verify")}
          onPress={() => verify(code)}
          disabled={lock.isRunning || !code}
          busy={check.isPending}
        />
        {method === "sms" && (
          <Button
            look="outline"
            label={resend.isRunning ? t("code.resendIn", { time: resend.time }) : t("code.resend")}
            disabled={resend.isRunning || lock.isRunning}
            busy={sms.isPending}
            onPress={sendSms}
          />
        )}
      </Card>
      <Button
        look="link"
        label={t(isRecovery ? "code.useCode" : "code.useRecovery")}
        onPress={() => setMethod(isRecovery ? waiting.method : "recovery")}
      />
      <Button look="link" label={t("code.back")} onPress={() => showSignIn({ username: waiting.username })} />
    </EntryPage>
  );
}
