import { Camera, CameraView } from "expo-camera";
import { Image } from "expo-image";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "@/components/ui/button";
import { Labelled } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { toastFailure, useAction } from "@/hooks/use-action";
import type { LocalFile } from "@/lib/device/files";
import { asSmallJpeg } from "@/lib/device/pickers";
import { openSystemSettings } from "@/lib/device/system-settings";
import { ReceiptLink } from "./receipt-link";

const FRAME = { width: "100%", aspectRatio: 1 } as const;

type OnPhoto = (photo: LocalFile) => void;

function Viewfinder({ onPhoto, onClose }: { onPhoto: OnPhoto; onClose(): void }) {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [isReady, setReady] = useState(false);
  const shoot = useAction(
    async () => {
      const picture = await camera.current?.takePictureAsync();
      if (picture) onPhoto(await asSmallJpeg(picture));
    },
    { onDone: onClose, onError: toastFailure },
  );
  function giveUp(error: unknown) {
    toastFailure(error);
    onClose();
  }
  return (
    <>
      <CameraView
        ref={camera}
        facing="back"
        onCameraReady={() => setReady(true)}
        onMountError={giveUp}
        style={FRAME}
      />
      <ButtonRow>
        <Button look="outline" label={t("cancel")} onPress={onClose} className="grow" />
        <Button
          icon="camera"
          label={t("receipt.shutter")}
          disabled={!isReady}
          busy={shoot.isPending}
          onPress={shoot.run}
          className="grow"
        />
      </ButtonRow>
    </>
  );
}

type Props = { photo?: LocalFile; storedUrl?: string; error?: string; onPhoto: OnPhoto };

export function ReceiptField({ photo, storedUrl, error, onPhoto }: Props) {
  const { t } = useTranslation();
  const [camera, setCamera] = useState<"closed" | "open" | "denied">("closed");
  const open = useAction(() => Camera.requestCameraPermissionsAsync(), {
    onDone: ({ granted }) => setCamera(granted ? "open" : "denied"),
    onError: toastFailure,
  });
  return (
    <Labelled label={t("receipt.title")} error={error}>
      {camera === "denied" && (
        <Notice role="alert" tone="warning" icon="camera-off" text={t("receipt.denied")}>
          {openSystemSettings && (
            <Button look="chip" label={t("openSettings")} onPress={openSystemSettings} />
          )}
        </Notice>
      )}
      {camera === "open" ? (
        <Viewfinder onPhoto={onPhoto} onClose={() => setCamera("closed")} />
      ) : (
        <>
          {photo && (
            <Image
              source={{ uri: photo.uri }}
              accessible
              accessibilityLabel={t("receipt.title")}
              contentFit="contain"
              cachePolicy="none"
              style={FRAME}
            />
          )}
          {!photo && storedUrl ? <ReceiptLink url={storedUrl} /> : null}
          <Button
            look="outline"
            icon="camera"
            label={t(photo || storedUrl ? "receipt.retake" : "receipt.take")}
            busy={open.isPending}
            onPress={open.run}
          />
        </>
      )}
    </Labelled>
  );
}
