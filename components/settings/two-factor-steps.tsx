import { zodResolver } from "@hookform/resolvers/zod";
import { setStringAsync } from "expo-clipboard";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Image, Linking } from "react-native";
import { Bound } from "@/components/ui/bound";
import { Button } from "@/components/ui/button";
import { Card, CardTitle } from "@/components/ui/card";
import { Segments } from "@/components/ui/choices";
import { Field, PasswordField } from "@/components/ui/field";
import { Failure } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { toastFailure, useAction } from "@/hooks/use-action";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { PROFILE_KEY } from "@/hooks/use-profile";
import { useApi, useSignedIn } from "@/hooks/use-signed-in";
import { toast } from "@/lib/feedback";
import { t as translate } from "@/lib/i18n";
import { confirmInput, passwordInput, twoFactorSetupInput, type TwoFactorSetup } from "@shared/schemas/auth";

const copy = (text: string) =>
  setStringAsync(text).then((isCopied) => isCopied && toast(translate("copied")), toastFailure);

export function BeginSetup({ onBegun }: { onBegun(setup: TwoFactorSetup): void }) {
  const { t } = useTranslation();
  const { api, user } = useSignedIn();
  const { control, handleSubmit, setValue, setError } = useForm({
    resolver: zodResolver(twoFactorSetupInput),
    defaultValues: { method: "totp" as const, password: "", phone: "" },
  });
  const method = useWatch({ control, name: "method" });
  const begin = useAction(api.beginTwoFactor, { onDone: onBegun });
  const submit = () =>
    handleSubmit((input) =>
      input.method === "sms" && !input.phone ? setError("phone", { type: "required" }) : begin.run(input),
    )();
  const options = twoFactorSetupInput.shape.method.options.map((value) => ({
    value,
    label: t(`twoFactor.${value}`),
  }));

  function pick(chosen: typeof method) {
    setValue("method", chosen);
    setValue("phone", chosen === "sms" ? (user.phone ?? "") : "");
  }

  return (
    <Card>
      <Text>{t("twoFactor.lead")}</Text>
      {user.agency.offersSms && (
        <Segments label={t("twoFactor.method")} options={options} value={method} onChange={pick} />
      )}
      {method === "sms" && (
        <Bound control={control} name="phone" invalid={t("field.phone")}>
          {(input) => <Field label={t("twoFactor.phone")} inputMode="tel" autoComplete="tel" {...input} />}
        </Bound>
      )}
      <Bound control={control} name="password">
        {(input) => <PasswordField label={t("signIn.password")} onSubmitEditing={submit} {...input} />}
      </Bound>
      <Failure error={begin.error} onRetry={submit} />
      <Button label={t("twoFactor.continue")} busy={begin.isPending} onPress={submit} />
    </Card>
  );
}

type FirstCodeProps = { setup: TwoFactorSetup; onConfirmed(codes: string[]): void; onStartOver(): void };

export function FirstCode({
  setup: { secret, otpauthUrl, qrCodeUrl },
  onConfirmed,
  onStartOver,
}: FirstCodeProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(confirmInput),
    defaultValues: { code: "" },
  });
  const verify = useAction(useApi().confirmTwoFactor, {
    refreshes: PROFILE_KEY,
    onDone: ({ recoveryCodes }) => onConfirmed(recoveryCodes),
  });
  const submit = () => handleSubmit(({ code }) => verify.run(code))();
  return (
    <Card>
      <Text>{t(secret ? "twoFactor.scan" : "code.lead.sms")}</Text>
      {qrCodeUrl ? (
        <Image
          accessible
          accessibilityLabel={t("twoFactor.qr")}
          source={{ uri: qrCodeUrl, width: 200, height: 200 }}
          className="self-center"
        />
      ) : null}
      {otpauthUrl ? (
        <Button
          look="outline"
          icon="external-link"
          label={t("twoFactor.openApp")}
          onPress={() => Linking.openURL(otpauthUrl).catch(() => toast(t("twoFactor.noApp"), "warning"))}
        />
      ) : null}
      {secret ? (
        <>
          <Text selectable kind="label" className="text-center">
            {secret.match(/.{1,4}/g)?.join(" ")}
          </Text>
          <Button look="chip" icon="copy" label={t("twoFactor.copyKey")} onPress={() => copy(secret)} />
        </>
      ) : null}
      <Bound control={control} name="code">
        {(input) => (
          <Field
            label={t("code.label")}
            inputMode="numeric"
            autoComplete="one-time-code"
            onSubmitEditing={submit}
            {...input}
          />
        )}
      </Bound>
      <Failure error={verify.error} onRetry={submit} />
      <Button label={t("code.verify")} busy={verify.isPending} onPress={submit} />
      <Button look="link" label={t("twoFactor.startOver")} onPress={onStartOver} />
    </Card>
  );
}

export function RecoveryCodes({ codes }: { codes: string[] }) {
  const { t } = useTranslation();
  const { leaveSaved } = useLeaveGuard(true, {
    title: t("twoFactor.recovery"),
    body: t("twoFactor.recoveryBody"),
    confirm: t("twoFactor.done"),
    cancel: t("cancel"),
  });
  const lines = codes.join("\n");
  return (
    <Card>
      <CardTitle title={t("twoFactor.recovery")} lines={[t("twoFactor.recoveryBody")]} />
      <Text selectable kind="strong" testID="recovery-codes" className="text-center">
        {lines}
      </Text>
      <Button look="outline" icon="copy" label={t("copy")} onPress={() => copy(lines)} />
      <Button label={t("twoFactor.done")} onPress={leaveSaved} />
    </Card>
  );
}

export function TurnOff({ method, onDone }: { method: "totp" | "sms"; onDone(): void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordInput),
    defaultValues: { password: "" },
  });
  const turnOff = useAction(useApi().turnOffTwoFactor, {
    refreshes: PROFILE_KEY,
    onDone() {
      toast(t("twoFactor.turnedOff"));
      onDone();
    },
  });
  const submit = () => handleSubmit(({ password }) => turnOff.run(password))();
  return (
    <Card>
      <CardTitle title={t("twoFactor.isOn", { method: t(`twoFactor.${method}`) })} />
      <Bound control={control} name="password">
        {(input) => <PasswordField label={t("signIn.password")} onSubmitEditing={submit} {...input} />}
      </Bound>
      <Failure error={turnOff.error} onRetry={submit} />
      <Button look="danger" label={t("twoFactor.turnOff")} busy={turnOff.isPending} onPress={submit} />
    </Card>
  );
}
