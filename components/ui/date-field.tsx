import DateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, View } from "react-native";
import { language } from "@/lib/i18n";
import { showDate } from "@/lib/i18n/format";
import { Button } from "./button";
import { inputBox, Labelled, type Labelling } from "./field";
import { Text } from "./text";

/** The value is "YYYY-MM-DD", or empty. */
export type DateFieldProps = Labelling & {
  value: string;
  onChangeText(date: string): void;
  latest?: string;
  isOptional?: boolean;
};

export function DateField({ value, onChangeText, latest, isOptional, ...labelling }: DateFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const shown = value ? showDate(value) : t("date.choose");
  return (
    <Labelled {...labelling}>
      <View className={inputBox(Boolean(labelling.error))}>
        <Pressable
          role="button"
          aria-label={`${labelling.label}: ${shown}`}
          onPress={() => setOpen(!isOpen)}
          className="flex-1 p-3 active:opacity-70"
        >
          <Text tone={value ? "ink" : "quiet"}>{shown}</Text>
        </Pressable>
        {isOptional && value ? (
          <Button look="link" label={t("date.clear")} onPress={() => onChangeText("")} />
        ) : null}
      </View>
      {isOpen && (
        <DateTimePicker
          value={value ? parseISO(value) : new Date()}
          maximumDate={latest ? parseISO(latest) : undefined}
          display={Platform.OS === "ios" ? "inline" : "default"}
          locale={language()}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            // iOS reports each turn of its year wheel, so its calendar stays until the field is tapped again.
            setOpen(Platform.OS === "ios");
            onChangeText(format(date, "yyyy-MM-dd"));
          }}
        />
      )}
    </Labelled>
  );
}
