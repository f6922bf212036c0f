import type { Config } from "tailwindcss"
import { fontFamilies, fontSizes, palettes, radii } from "./helpers/theme"

const colorNames = Object.keys(palettes.light)

export default {
	content: {
		relative: true,
		files: ["./App.tsx", "./{components,contexts,navigation,screens}/**/*.{ts,tsx}", "./dev/*.tsx"],
	},
	presets: [require("nativewind/preset")],
	darkMode: "class",
	// The reset applies only in a browser, where it overrides the placeholder colour.
	corePlugins: { preflight: false },
	// Components derive these classes from their `color` and `tone` props.
	safelist: colorNames.flatMap((name) => [`bg-${name}`, `text-${name}`]),
	theme: {
		fontFamily: fontFamilies,
		fontSize: fontSizes,
		// Each weight is a font file of its own, so `font-bold` selects a family.
		fontWeight: {},
		extend: {
			borderRadius: radii,
			// ThemeRoot sets these variables.
			colors: Object.fromEntries(
				colorNames.map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
			),
		},
	},
} satisfies Config
