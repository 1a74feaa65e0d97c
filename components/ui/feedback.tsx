import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFeedback } from "@/lib/feedback";
import { Button, ButtonRow } from "./button";
import { Card } from "./card";
import { Icon } from "./icon";
import { Text } from "./text";

const SHOWN_MS = { done: 3000, warning: 7000 };

// Clear of the tab bar.
const TOAST_LIFT = 74;

export function ToastHost() {
  const toast = useFeedback((feedback) => feedback.toast);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => useFeedback.setState({ toast: undefined }), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      className="absolute inset-x-4"
      style={{ bottom: bottom + TOAST_LIFT, pointerEvents: "none" }}
    >
      {toast && (
        <View className="flex-row items-center gap-2.5 rounded-control bg-ink p-3.5">
          <Icon name={toast.tone === "done" ? "check-circle" : "alert-triangle"} colour="on-fill" />
          <Text kind="small" tone="on-fill" className="shrink font-bold">
            {toast.text}
          </Text>
        </View>
      )}
    </View>
  );
}

export function DialogHost() {
  const { t } = useTranslation();
  const dialog = useFeedback((feedback) => feedback.dialog);
  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialog.title}
      onRequestClose={() => dialog.answer(false)}
    >
      <ScrollView
        className="bg-scrim"
        contentContainerClassName="w-full max-w-[420px] grow justify-center self-center px-4 py-14"
      >
        <Card>
          <Text kind="section">{dialog.title}</Text>
          {dialog.body ? <Text>{dialog.body}</Text> : null}
          <ButtonRow>
            <Button
              look="outline"
              label={dialog.cancel ?? t("cancel")}
              onPress={() => dialog.answer(false)}
              className="grow"
            />
            <Button
              look={dialog.isDestructive ? "danger" : "primary"}
              label={dialog.confirm}
              onPress={() => dialog.answer(true)}
              className="grow"
            />
          </ButtonRow>
        </Card>
      </ScrollView>
    </Modal>
  );
}
