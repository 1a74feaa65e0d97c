import { Refusal } from "@shared/errors";

const MOST_PIXELS = 52_000_000;
/** More than an A4 page at 300 dots an inch. */
const LONGEST_SIDE = 4000;

type PhotoType = "image/jpeg" | "image/png";

async function encodeAnew(bytes: Buffer, type: PhotoType): Promise<Buffer> {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  const image = sharp(bytes, { limitInputPixels: MOST_PIXELS, failOn: "error" })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true })
    .autoOrient();
  return (type === "image/png" ? image.png() : image.jpeg({ quality: 90, optimiseCoding: false }))
    .toBuffer()
    .catch(() => {
      const message = `The picture is damaged or has over ${MOST_PIXELS / 1e6} megapixels`;
      throw new Refusal("unsupported_type", { field: "file", message });
    });
}

let previous: Promise<unknown> = Promise.resolve();

/**
 * Encoding a photo anew drops its metadata, such as where it was taken. Photos take turns, because a few
 * at once would fill the memory and the threads that check passwords.
 */
export function withoutMetadata(bytes: Buffer, type: PhotoType): Promise<Buffer> {
  const encoded = previous.then(() => encodeAnew(bytes, type));
  previous = Promise.allSettled([encoded]).then(() => undefined);
  return encoded;
}
