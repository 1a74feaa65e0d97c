import { fileURLToPath } from "node:url";

// This file and the built server both lie two folders below the package's root.
const inPackage = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inPackage("drizzle");
export const WEB_DIR = inPackage("dist/web");
