/** Design tokens. No other file contains a colour. */

const lightColors = {
  background: "#F4F6F9",
  surface: "#FFFFFF",
  surfaceVariant: "#EBEFF4",
  outline: "#DCE2EA",
  fieldOutline: "#8794A4",
  text: "#14202E",
  textSecondary: "#566577",
  primary: "#1F66AB",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E2EEFA",
  brand: "#12304F",
  onBrand: "#FFFFFF",
  onBrandSecondary: "#D3DEEA",
  brandOverlay: "rgba(255, 255, 255, 0.14)",
  accent: "#FFB81F",
  onAccent: "#14202E",
  success: "#17703F",
  successContainer: "#DFF3E6",
  warning: "#8A5300",
  warningContainer: "#FFF0D1",
  error: "#B92A20",
  errorContainer: "#FDE6E3",
  inverseSurface: "#14202E",
  onInverseSurface: "#EAF0F6",
  inversePrimary: "#7DB8F2",
  backdrop: "rgba(13, 20, 28, 0.5)",
  shadow: "rgba(18, 48, 79, 0.3)",
  transparent: "transparent",
};

type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: "#0D141C",
  surface: "#17212C",
  surfaceVariant: "#222F3D",
  outline: "#2C3A4A",
  text: "#EAF0F6",
  textSecondary: "#9DADBF",
  primary: "#7DB8F2",
  onPrimary: "#08233E",
  primaryContainer: "#17385A",
  brand: "#16395E",
  success: "#6FD49A",
  successContainer: "#143524",
  warning: "#FFC861",
  warningContainer: "#3C2C08",
  error: "#FF9A90",
  errorContainer: "#46191A",
  inverseSurface: "#EAF0F6",
  onInverseSurface: "#14202E",
  inversePrimary: "#1F66AB",
  backdrop: "rgba(0, 0, 0, 0.6)",
  shadow: "rgba(0, 0, 0, 0.5)",
};

/** The colours that identify one person or one project. */
export interface Tint {
  container: string;
  text: string;
  /** For chart segments. */
  solid: string;
}

const lightTints = [
  { container: "#E2EEFA", text: "#174F86", solid: "#1F66AB" },
  { container: "#DDF3EF", text: "#11665A", solid: "#2A9D8A" },
  { container: "#EEE6FA", text: "#5B3A9B", solid: "#7F5BC5" },
  { container: "#FFF0D1", text: "#7A4900", solid: "#E89A00" },
  { container: "#E8F2D9", text: "#45631A", solid: "#7AA63A" },
  { container: "#F8E4F4", text: "#85296F", solid: "#BD58A6" },
  { container: "#DCF1F8", text: "#0E5F78", solid: "#3AA9CC" },
] as const;

type Tints = readonly [Tint, Tint, ...Tint[]];

const darkTints: Tints = [
  { container: "#17385A", text: "#A9D1F8", solid: "#7DB8F2" },
  { container: "#123B36", text: "#8ADFD0", solid: "#4CC4B0" },
  { container: "#32255A", text: "#CDB9F7", solid: "#A98BE8" },
  { container: "#3C2C08", text: "#FFD385", solid: "#FFB81F" },
  { container: "#283814", text: "#C0E08F", solid: "#9BC85B" },
  { container: "#461D3E", text: "#F0B1E2", solid: "#DA82C6" },
  { container: "#103846", text: "#93DAF0", solid: "#5CC1E0" },
];

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tints: Tints;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors, tints: lightTints };
export const darkTheme: Theme = { isDark: true, colors: darkColors, tints: darkTints };

export const logoColors = { tile: "#1F66AB", line: "#FFFFFF", bob: "#FFB81F", bobShade: "#E89A00" };

/** Foreground and background of chips, icon tiles and notices. */
export const tones = {
  neutral: { color: "textSecondary", container: "surfaceVariant" },
  primary: { color: "primary", container: "primaryContainer" },
  success: { color: "success", container: "successContainer" },
  warning: { color: "warning", container: "warningContainer" },
  error: { color: "error", container: "errorContainer" },
} as const satisfies Record<string, { color: ColorName; container: ColorName }>;

export type Tone = keyof typeof tones;

export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { chip: 7, tile: 10, control: 12, card: 14, sheet: 20, full: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;
/** Keeps forms and lists readable on a tablet. */
export const MAX_CONTENT_WIDTH = 720;
/** Text follows the system's size setting up to this factor. */
export const MAX_FONT_SCALE = 1.6;
/** The limit for text that is large already, which iOS and Android also enlarge less. */
export const MAX_LARGE_FONT_SCALE = 1.15;
