// JSON, because app.config.ts needs them too and cannot import TypeScript.
import brandColors from "./brandColors.json";

export const colors = {
  background: brandColors.paper,
  surface: "#F5F4F0",
  card: "#FFFFFF",
  controlBackground: "#E2E0DA",
  border: "#D8D6CF",
  text: brandColors.ink,
  textSecondary: "#5C5A55",
  primary: brandColors.ink,
  onPrimary: "#FFFFFF",
  onPrimarySecondary: "#C8C6BE",
  onPrimaryTrack: "#4A4946",
  /** Has enough contrast on `primary` only. */
  accent: "#F59E0B",
  info: "#1D4ED8",
  warning: "#AB4E05",
  violet: "#6D28D9",
  neutral: "#57534E",
  success: "#137337",
  danger: "#B91C1C",
  backdrop: "rgba(17, 17, 17, 0.6)",
  transparent: "transparent",
} as const;

export const statusColors = {
  new: colors.info,
  in_progress: colors.warning,
  sanctioned: colors.violet,
  on_hold: colors.neutral,
  disbursed: colors.success,
} as const;

export const summaryGradient = ["#2C2B29", "#0D0D0D"] as const;

/** Returns `color` (#RRGGBB) at 10% over white: the background of badges, tiles and banners. */
export function getTint(color: string): string {
  const channels = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  return `rgb(${channels.map((channel) => Math.round(channel * 0.1 + 255 * 0.9)).join(", ")})`;
}

/** One family per weight, because `fontWeight` on Android falls back to the system font. */
export const fontFamilies = {
  latin: { regular: "Outfit_400Regular", semibold: "Outfit_600SemiBold", bold: "Outfit_700Bold" },
  devanagari: {
    regular: "Poppins_400Regular",
    semibold: "Poppins_600SemiBold",
    bold: "Poppins_700Bold",
  },
} as const;

export const lineHeightRatios = { latin: 1.25, devanagari: 1.5 } as const;

export const textVariants = {
  display: { fontSize: 34, weight: "bold" },
  title: { fontSize: 26, weight: "bold" },
  heading: { fontSize: 20, weight: "bold" },
  name: { fontSize: 17, weight: "semibold" },
  button: { fontSize: 16, weight: "semibold" },
  input: { fontSize: 16, weight: "regular" },
  strong: { fontSize: 15, weight: "semibold" },
  body: { fontSize: 15, weight: "regular" },
  control: { fontSize: 14, weight: "semibold" },
  label: { fontSize: 13, weight: "semibold" },
  caption: { fontSize: 13, weight: "regular" },
  tab: { fontSize: 12, weight: "semibold" },
} as const;

export type Script = keyof typeof fontFamilies;
export type FontWeight = keyof typeof fontFamilies.latin;
export type TextVariant = keyof typeof textVariants;

export const radii = {
  badge: 8,
  input: 12,
  tile: 12,
  button: 14,
  card: 16,
  summary: 20,
  sheet: 24,
  pill: 999,
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const sizes = { touchTarget: 48, button: 52, iconButton: 40 } as const;

export const shadows = {
  card: "0 2px 6px rgba(0, 0, 0, 0.06)",
  floating: "0 6px 16px rgba(0, 0, 0, 0.28)",
} as const;

export const durationsMs = { short: 200, long: 500 } as const;

/** The largest font scale of labels that share one line, such as tabs. */
export const COMPACT_FONT_SCALE = 1.15;
