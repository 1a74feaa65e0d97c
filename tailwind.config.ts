import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import { PALETTE } from "./constants/palette";

const mapColours = (
  scheme: Record<string, string>,
  entry: (name: string, colour: string) => [string, string],
) => Object.fromEntries(Object.entries(scheme).map(([name, colour]) => entry(name, colour)));

const variables = (scheme: Record<string, string>) => ({
  ":root": mapColours(scheme, (name, colour) => [`--${name}`, colour]),
});

const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 11, 12, 14, 16, 20, 24, 48];

export default {
  content: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require("nativewind/preset")],
  darkMode: "media",
  theme: {
    colors: { transparent: "transparent", ...mapColours(PALETTE.light, (name) => [name, `var(--${name})`]) },
    // Space is in pixels and text in rem, so that only text grows with the reader's setting, as on a phone.
    spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
    fontSize: {
      tiny: "0.75rem",
      label: "0.8125rem",
      small: "0.875rem",
      body: "1rem",
      section: "1.0625rem",
      lead: "1.25rem",
      figure: "1.625rem",
      title: "1.75rem",
    },
    // For the few plain HTML elements on web, to match the text of React Native for Web.
    fontFamily: {
      system: "-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Helvetica, Arial, sans-serif",
    },
    borderRadius: { box: "6px", field: "10px", control: "12px", tile: "14px", card: "16px", full: "999px" },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ...variables(PALETTE.light),
        "@media (prefers-color-scheme: dark)": variables(PALETTE.dark),
      }),
    ),
  ],
} satisfies Config;
