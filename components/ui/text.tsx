import { clsx } from "clsx";
import { Text as PlainText, type TextProps } from "react-native";

const KINDS = {
  title: "text-title font-extrabold",
  figure: "text-figure font-extrabold",
  lead: "text-lead font-extrabold",
  section: "text-section font-extrabold",
  strong: "text-body font-extrabold",
  body: "text-body",
  small: "text-small",
  label: "text-label font-bold",
  tiny: "text-tiny font-bold",
};

const TONES = {
  ink: "text-ink",
  quiet: "text-quiet",
  brand: "text-brand",
  approved: "text-approved",
  pending: "text-pending",
  rejected: "text-rejected",
  "on-fill": "text-on-fill",
};

export type Tone = keyof typeof TONES;

/** For text in a fixed grid, which grows with the reader's setting only as far as the grid has room. */
export const IN_GRID = {
  maxFontSizeMultiplier: 1.25,
  className: "text-center web:text-[length:min(0.8125rem,15px)]",
};

export function Text({
  kind = "body",
  tone = "ink",
  className,
  ...props
}: TextProps & { kind?: keyof typeof KINDS; tone?: Tone }) {
  const isHeading = kind === "title" || kind === "section";
  return (
    <PlainText
      role={isHeading ? "heading" : undefined}
      className={clsx(KINDS[kind], TONES[tone], "max-w-full", className)}
      {...props}
    />
  );
}

export const Hint = (props: TextProps) => <Text kind="small" tone="quiet" {...props} />;
