import type { Config } from "tailwindcss"
import plugin from "tailwindcss/plugin"
import { fontFamilies, fontSizes, palettes, radii, type Colors } from "./helpers/theme"

const colorNames = Object.keys(palettes.light)

function buildColorVariables(colors: Colors): Record<string, string> {
	return Object.fromEntries(
		Object.entries(colors).map(([name, hex]) => [
			`--color-${name}`,
			[1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16)).join(" "),
		]),
	)
}

export default {
	content: {
		relative: true,
		files: ["./App.tsx", "./{components,contexts,navigation,screens}/**/*.{ts,tsx}", "./dev/*.tsx"],
	},
	presets: [require("nativewind/preset")],
	darkMode: "class",
	// Components derive these classes from their `color` and `tone` props.
	safelist: ["dark", ...colorNames.flatMap((name) => [`bg-${name}`, `text-${name}`])],
	theme: {
		fontFamily: fontFamilies,
		fontSize: fontSizes,
		// Each weight is a font file of its own, so `font-bold` selects a family.
		fontWeight: {},
		extend: {
			borderRadius: radii,
			colors: Object.fromEntries(
				colorNames.map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
			),
		},
	},
	plugins: [
		plugin(({ addBase }) => {
			addBase({
				":root": buildColorVariables(palettes.light),
				".dark:root": buildColorVariables(palettes.dark),
			})
		}),
	],
} satisfies Config
