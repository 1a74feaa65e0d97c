// Runs the config plugins and bundles the app for iOS and Android, which catches imports that only the
// web accepts. No native code is compiled. Name `config` or `bundles` to run only that half.
import assert from "node:assert/strict";
import { fileURLToPath } from "node:url";
import { expo } from "./expo.mjs";

process.chdir(fileURLToPath(new URL("..", import.meta.url)));

const RELEASE = { API_URL: "https://hours.example.test", DEVELOPMENT_BUILD: "", WEB_BUILD: "" };

const CHECKS = {
  config() {
    const { extra, ios } = JSON.parse(expo(["config", "--type", "introspect", "--json"], RELEASE, "pipe"));
    assert.equal(extra.serverOrigin, RELEASE.API_URL);
    assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  },
  bundles() {
    // Hermes ships no compiler for Linux on Arm.
    const bytecode = process.arch === "arm64" ? ["--no-bytecode"] : [];
    expo(
      ["export", "--platform", "ios", "--platform", "android", "--output-dir", ".cache/phone", ...bytecode],
      RELEASE,
    );
  },
};

const named = process.argv.slice(2);
for (const name of named.length ? named : Object.keys(CHECKS)) {
  CHECKS[name]();
  console.log(`Phone ${name}: passed`);
}
