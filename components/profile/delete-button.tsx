import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Failure } from "@/components/ui/notice";
import { useAction } from "@/hooks/use-action";
import { PROFILE_KEY } from "@/hooks/use-profile";
import { confirm } from "@/lib/feedback";

type Props = { name: string; remove(): Promise<void>; onDone(): void };

export function DeleteButton({ name, remove, onDone }: Props) {
  const { t } = useTranslation();
  const action = useAction(remove, { refreshes: PROFILE_KEY, onDone });
  async function ask() {
    if (await confirm({ title: t("deleteNamed", { name }), confirm: t("delete"), isDestructive: true }))
      action.run();
  }
  return (
    <>
      <Failure error={action.error} onRetry={action.retry} />
      <Button look="danger" icon="trash-2" label={t("delete")} busy={action.isPending} onPress={ask} />
    </>
  );
}
