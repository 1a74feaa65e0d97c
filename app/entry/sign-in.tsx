import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import { EntryPage } from "@/components/entry/entry-page";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Field, PasswordField, VERBATIM } from "@/components/ui/field";
import { Failure, Notice } from "@/components/ui/notice";
import { useAction } from "@/hooks/use-action";
import { useOnline } from "@/hooks/use-online";
import { signIn } from "@/lib/session/session";
import { enterPhase, type SessionState } from "@/lib/session/session-state";
import { COMPANY_CODE, normalCompanyCode } from "@shared/rules/sign-in";

type Props = { start: Extract<SessionState, { phase: "signedOut" }>; onBegin(): void };

export function SignIn({ start, onBegin }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState({
    companyCode: start.companyCode,
    username: start.username ?? "",
    password: "",
  });
  const [wasTried, setTried] = useState(false);
  const [help, setHelp] = useState<"noAccount" | "forgot">();
  const username = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const [isOnline, action] = [useOnline(), useAction(signIn)];

  const errors = {
    companyCode: COMPANY_CODE.test(normalCompanyCode(typed.companyCode))
      ? undefined
      : t("signIn.companyCodeRule"),
    username: typed.username.trim() ? undefined : t("field.required"),
    password: typed.password ? undefined : t("field.required"),
  };
  const field = (name: keyof typeof typed) => ({
    ...VERBATIM,
    label: t(`signIn.${name}`),
    value: typed[name],
    error: wasTried ? errors[name] : undefined,
    onFocus: onBegin,
    onChangeText: (text: string) => setTyped((before) => ({ ...before, [name]: text })),
  });

  function submit() {
    setTried(true);
    if (isOnline && !action.isPending && !Object.values(errors).some(Boolean)) action.run(typed);
  }

  const { notice, lockedUser } = start;
  return (
    <EntryPage title={t("signIn.title")} lead={t("signIn.lead")}>
      {notice && !wasTried && (
        <Notice
          role="alert"
          tone="warning"
          text={notice === "biometrics_failed" ? t("unlock.failed") : t(`error.${notice}`)}
        />
      )}
      <Card>
        <Field
          {...field("companyCode")}
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => username.current?.focus()}
        />
        <Field
          {...field("username")}
          ref={username}
          autoComplete="username"
          inputMode="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => password.current?.focus()}
        />
        <PasswordField {...field("password")} ref={password} returnKeyType="go" onSubmitEditing={submit} />
        <Failure error={action.error} onRetry={submit} />
        <Button label={t("signIn.title")} onPress={submit} disabled={!isOnline} busy={action.isPending} />
      </Card>
      {/* The password needs a connection, and a wet finger must not shut anyone out. */}
      {lockedUser && (
        <Button
          look="outline"
          icon="unlock"
          label={t("settings.biometrics")}
          onPress={() => enterPhase({ phase: "locked", user: lockedUser })}
        />
      )}
      <View className="flex-row flex-wrap justify-between">
        <Button look="link" label={t("signIn.forgot")} onPress={() => setHelp("forgot")} />
        <Button look="link" label={t("signIn.noAccount")} onPress={() => setHelp("noAccount")} />
      </View>
      {help && <Notice role="alert" text={t(`signIn.${help}Help`)} />}
    </EntryPage>
  );
}
