import { expect, test } from "@jest/globals";
import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { pickDocument, pickPhoto } from "@/lib/device/pickers";
import { LIMITS } from "@shared/limits";

test.each([
  [4032, 3024, "width-2000"],
  [3024, 4032, "height-2000"],
  [800, 600, "whole"],
])("a picked photo of %i by %i becomes a JPEG, %s", async (width, height, size) => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///a.heic", width, height }] });
  expect(await pickPhoto()).toMatchObject({ uri: `file:///a.heic.${size}.jpeg`, type: "image/jpeg" });
});

test.each([
  ["too_large", { mimeType: "application/pdf", size: LIMITS.fileBytes + 1 }],
  ["unsupported_type", { mimeType: "application/zip", size: 1 }],
])("a picked document is refused as %s before any upload", async (code, file) => {
  getDocumentAsync.mockResolvedValue({ assets: [file] });
  await expect(pickDocument()).rejects.toMatchObject({ code });
});

test("closing a picker picks nothing", async () => {
  for (const picker of [getDocumentAsync, launchImageLibraryAsync])
    picker.mockResolvedValue({ canceled: true, assets: null });
  expect([await pickDocument(), await pickPhoto()]).toEqual([undefined, undefined]);
});
