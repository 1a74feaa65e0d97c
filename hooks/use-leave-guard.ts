import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirm, type Question } from "@/lib/feedback";
import { t } from "@/lib/i18n";

/** Asks before typed text is lost by going back. `wording` is for a loss of another kind. */
export function useLeaveGuard(isDirty: boolean, wording?: Partial<Question>) {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  const mayDiscard = async () =>
    !isDirty ||
    confirm({
      title: t("discard.title"),
      confirm: t("discard.confirm"),
      cancel: t("discard.cancel"),
      isDestructive: true,
      ...wording,
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await mayDiscard())) navigation.dispatch(data.action);
  });

  function leaveSaved() {
    isSaved.current = true;
    navigation.goBack();
  }

  return { mayDiscard, leaveSaved };
}
