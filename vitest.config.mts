import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const inProject = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const project = (name: string, folders: string[], env = {}) => ({
  extends: true as const,
  test: { name, include: folders.map((folder) => `tests/${folder}/**/*.test.ts`), env },
});

const postgres = project("postgres", ["server", "postgres"], { TEST_DATABASE: "postgres" });
const system = project("system", ["system"], { TEST_DATABASE: "postgres" });

export default defineConfig({
  resolve: { alias: { "@shared": inProject("shared"), "@": inProject(".") } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true },
    projects: [
      project("units", ["shared", "lib"]),
      project("embedded", ["server"]),
      // scripts/test.mjs says so when these are left out.
      ...(process.env.TEST_DATABASE_URL ? [postgres, system] : []),
    ],
  },
});
