const lightColors = {
	background: "#EEF2FD",
	surface: "#FFFFFF",
	border: "#E0E5F4",
	foreground: "#1E2540",
	muted: "#5A6482",
	"on-primary": "#FFFFFF",
	primary: "#C2255F",
	"primary-tint": "#FFE8F0",
	success: "#0B6E5F",
	"success-tint": "#D9F6EF",
	warning: "#8A4B00",
	"warning-tint": "#FFEED4",
	accent: "#5B3FC0",
	"accent-tint": "#ECE6FF",
	info: "#1559B0",
	"info-tint": "#DFECFF",
	danger: "#B3261E",
	"danger-tint": "#FDE7E5",
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

const darkColors: Colors = {
	background: "#12152A",
	surface: "#1D2240",
	border: "#2E3559",
	foreground: "#F1F3FC",
	muted: "#A6AECB",
	"on-primary": "#3A0A1E",
	primary: "#FF8FB5",
	"primary-tint": "#47233C",
	success: "#6FE0C8",
	"success-tint": "#153D3E",
	warning: "#FFC577",
	"warning-tint": "#43331F",
	accent: "#C4B2FF",
	"accent-tint": "#312A5E",
	info: "#93C0FF",
	"info-tint": "#1C335C",
	danger: "#FFA49C",
	"danger-tint": "#4A2429",
}

export const palettes = { light: lightColors, dark: darkColors }

/** The logo's colours, which are the same in both themes. */
export const illustrationColors = {
	maroon: "#8E1744",
	raspberry: "#C2255F",
	pink: "#FF6B9D",
	blush: "#FFD3E2",
	yellow: "#FFC65C",
	teal: "#4ECDC4",
	violet: "#A78BFA",
	blue: "#60A5FA",
	white: "#FFFFFF",
}

export const fontFamilies = {
	regular: "Nunito_400Regular",
	bold: "Nunito_700Bold",
	extrabold: "Nunito_800ExtraBold",
}

export const fontSizes: Record<string, [fontSize: string, lineHeight: string]> = {
	xs: ["12px", "17px"],
	sm: ["14px", "20px"],
	base: ["16px", "22px"],
	lg: ["18px", "25px"],
	xl: ["22px", "30px"],
	"2xl": ["28px", "38px"],
	"3xl": ["44px", "60px"],
}

/** For text in a header, banner or footer, where large text would leave no room for the content. */
export const MAX_FIXED_FONT_SCALE = 1.3

export const radii = { field: "16px", button: "18px", card: "24px", sheet: "32px" }

export const shadows = {
	card: { boxShadow: "0 3px 10px rgba(18, 21, 42, 0.06)" },
	floating: { boxShadow: "0 8px 24px rgba(18, 21, 42, 0.22)" },
}

/** A colour that has a matching `-tint` background. */
export type Tone = "primary" | "success" | "warning" | "accent" | "info" | "danger"

const IDENTITY_TONES = ["accent", "success", "info", "warning", "primary"] as const

/** Gives consecutive indexes different tones, for example one for each of a user's children. */
export function getToneByIndex(index: number): Tone {
	return IDENTITY_TONES[index % IDENTITY_TONES.length] ?? IDENTITY_TONES[0]
}

/** Gives an id the same tone on every screen and every phone. */
export function getToneById(id: string): Tone {
	return getToneByIndex([...id].reduce((sum, character) => sum + character.charCodeAt(0), 0))
}
