const light = {
  brand: "#1B5E3F",
  page: "#FFFFFF",
  card: "#F8FAFC",
  ink: "#0F172A",
  quiet: "#64748B",
  rule: "#E2E8F0",
  edge: "#7C8BA1",
  draft: "#64748B",
  approved: "#15803D",
  pending: "#B45309",
  rejected: "#B91C1C",
  "on-fill": "#FFFFFF",
  gold: "#C58A24",
  "brand-tint": "#ECF6F0",
  "pending-tint": "#FFF8E6",
  "rejected-tint": "#FEF2F2",
  scrim: "#0F172A99",
};

export type Colour = keyof typeof light;

const dark: Record<Colour, string> = {
  brand: "#4CB782",
  page: "#0F172A",
  card: "#1E293B",
  ink: "#F1F5F9",
  quiet: "#94A3B8",
  rule: "#334155",
  edge: "#7C8BA1",
  draft: "#94A3B8",
  approved: "#4ADE80",
  pending: "#FCD34D",
  rejected: "#F87171",
  "on-fill": "#0F172A",
  gold: "#C58A24",
  "brand-tint": "#12302B",
  "pending-tint": "#33290F",
  "rejected-tint": "#3A1A22",
  scrim: "#000000B3",
};

export const PALETTE = { light, dark };
