import sharp from "sharp";
import { expect, test } from "vitest";
import { withoutMetadata } from "@/server/services/photos";
import { picture } from "../support/worker-files";

const large = () =>
  picture(5000, 1200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: "Asta Eksempel" } });

test.each(["jpeg", "png"])("a large %s is turned, scaled and stripped like a small one", async (format) => {
  const sent = await large().toFormat(format).toBuffer();
  expect(sent.includes("Asta Eksempel")).toBe(true);
  const stored = await withoutMetadata(sent, `image/${format}`);
  expect(await sharp(stored).metadata()).toMatchObject({ format, width: 960, height: 4000 });
  expect(stored.includes("Asta Eksempel")).toBe(false);
});

test("a large photo that is cut short is refused as damaged", async () => {
  const whole = await large().jpeg().toBuffer();
  await expect(withoutMetadata(whole.subarray(0, whole.length / 2), "image/jpeg")).rejects.toMatchObject({
    code: "unsupported_type",
  });
});
