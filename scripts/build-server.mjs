import { chmod, rm } from "node:fs/promises";
import { build } from "esbuild";

export async function buildServer(outdir = "dist/server") {
  await rm(outdir, { recursive: true, force: true });
  await build({
    entryPoints: { cli: "server/cli/main.ts" },
    outdir,
    outExtension: { ".js": ".mjs" },
    banner: { js: "#!/usr/bin/env node" },
    bundle: true,
    splitting: true,
    packages: "external",
    platform: "node",
    format: "esm",
    target: "node20",
  });
  await chmod(`${outdir}/cli.mjs`, 0o755);
}
