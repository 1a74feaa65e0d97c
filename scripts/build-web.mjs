import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { expo } from "./expo.mjs";

const OUT = "dist/web";

async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}

export async function buildWeb() {
  expo(["export", "--platform", "web", "--output-dir", OUT], { WEB_BUILD: "1" });
  const files = await readdir(OUT, { recursive: true });
  await Promise.all(
    files.filter((name) => /\.(js|css|html|ttf)$/.test(name)).map((name) => compress(join(OUT, name))),
  );
}
