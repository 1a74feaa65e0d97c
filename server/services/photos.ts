import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { buffer } from "node:stream/consumers";
import type Sharp from "sharp";
import { Refusal } from "@shared/errors";
import { oneAtATime } from "@shared/turns";

const MOST_PIXELS = 52_000_000;
/** More than an A4 page at 300 dots an inch. */
const LONGEST_SIDE = 4000;
/** Enough for the photos that the app sends, which it has scaled down. */
const MOST_PIXELS_IN_SERVER = 5_000_000;
const EXIT_DAMAGED = 65;

type PhotoType = "image/jpeg" | "image/png";
type Recipe = { type: PhotoType; mostPixels: number; longestSide: number };

/** Its text is also run by another process, so it may use nothing but its arguments. */
function encode(sharp: typeof Sharp, bytes: Buffer, { type, mostPixels, longestSide }: Recipe) {
  sharp.cache(false);
  const image = sharp(bytes, { limitInputPixels: mostPixels, failOn: "error" })
    .resize(longestSide, longestSide, { fit: "inside", withoutEnlargement: true })
    .autoOrient();
  return (type === "image/png" ? image.png() : image.jpeg({ quality: 90, optimiseCoding: false })).toBuffer();
}

function refuse(): never {
  const message = `The picture is damaged or has over ${MOST_PIXELS / 1e6} megapixels`;
  throw new Refusal("unsupported_type", { field: "file", message });
}

/** Each of Node's threads would keep the memory that a large photo once needed. A process gives it back. */
async function encodeApart(bytes: Buffer, recipe: Recipe): Promise<Buffer> {
  const program = `(${encode})(require(process.argv[1]), fs.readFileSync(0), JSON.parse(process.argv[2]))
    .then((photo) => process.stdout.write(photo), () => process.exit(${EXIT_DAMAGED}))`;
  const args = ["--eval", program, createRequire(import.meta.url).resolve("sharp"), JSON.stringify(recipe)];
  const child = spawn(process.execPath, args, { stdio: ["pipe", "pipe", "ignore"] });
  // A process that ends before it has read the photo is known by its exit code.
  child.stdin.on("error", () => undefined).end(bytes);
  const [photo, [code]] = await Promise.all([buffer(child.stdout), once(child, "close")]);
  if (code === EXIT_DAMAGED) refuse();
  if (code !== 0) throw new Error("The process for a large photo failed");
  return photo;
}

const inTurn = oneAtATime();

/**
 * Encoding a photo anew drops its metadata, such as where it was taken. Photos take turns, because a few
 * at once would fill the memory and the threads that check passwords.
 */
export const withoutMetadata = (bytes: Buffer, type: PhotoType): Promise<Buffer> =>
  inTurn(async () => {
    const { default: sharp } = await import("sharp");
    sharp.cache(false);
    const { width, height } = await sharp(bytes, { limitInputPixels: MOST_PIXELS }).metadata().catch(refuse);
    const recipe = { type, mostPixels: MOST_PIXELS, longestSide: LONGEST_SIDE };
    return width * height > MOST_PIXELS_IN_SERVER
      ? encodeApart(bytes, recipe)
      : encode(sharp, bytes, recipe).catch(refuse);
  });
