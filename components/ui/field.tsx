import { clsx } from "clsx";
import { useState, type PropsWithChildren, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { Button } from "./button";
import { Hint, Text } from "./text";

export function FieldError({ text }: { text?: string }) {
  return text ? (
    <Text role="alert" aria-live="polite" kind="label" tone="rejected">
      {text}
    </Text>
  ) : null;
}

export type Labelling = { label: string; error?: string; hint?: string };

export function Labelled({ label, error, hint, children }: PropsWithChildren<Labelling>) {
  return (
    <View className="gap-1.5">
      <Text kind="label">{label}</Text>
      {children}
      {hint && !error ? <Hint>{hint}</Hint> : null}
      <FieldError text={error} />
    </View>
  );
}

export const inputBox = (isInvalid: boolean) =>
  clsx(
    "min-h-12 flex-row items-center rounded-field border bg-page",
    isInvalid ? "border-rejected" : "border-edge",
  );

export type FieldProps = TextInputProps &
  Labelling & { ref?: Ref<TextInput>; isInvalid?: boolean; beside?: ReactNode };

export function Field({
  label,
  error,
  hint,
  isInvalid = Boolean(error),
  beside,
  className,
  ...input
}: FieldProps) {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View className={inputBox(isInvalid)}>
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          placeholderTextColor={usePalette().quiet}
          textAlignVertical={input.multiline ? "top" : "center"}
          className={clsx(
            "min-w-0 flex-1 self-stretch rounded-field px-3 py-2.5 text-body text-ink",
            input.multiline && "min-h-20",
            className,
          )}
          {...input}
        />
        {beside}
      </View>
    </Labelled>
  );
}

export const VERBATIM = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

export function PasswordField(props: FieldProps) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const toggle = (
    <Button
      look="link"
      label={t(isShown ? "signIn.hide" : "signIn.show")}
      onPress={() => setShown(!isShown)}
      className="mx-1"
    />
  );
  return (
    <Field
      {...VERBATIM}
      autoComplete="current-password"
      secureTextEntry={!isShown}
      beside={toggle}
      {...props}
    />
  );
}
