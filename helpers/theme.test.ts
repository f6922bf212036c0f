import { palettes, type ColorName, type Tone } from "./theme"

const MIN_TEXT_CONTRAST = 4.5
const TONES: Tone[] = ["primary", "success", "warning", "accent", "info", "danger"]
const TINTS = TONES.map((tone) => `${tone}-tint` as const)

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
	["foreground", ["background", "surface", "border", ...TINTS]],
	["muted", ["background", "surface", "border", ...TINTS]],
	["on-primary", TONES],
	["surface", ["foreground", ...TONES]],
	...TONES.map((tone): [ColorName, ColorName[]] => [
		tone,
		["background", "surface", `${tone}-tint`],
	]),
]

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function computeLuminance(hex: string) {
	return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
		const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255
		const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
		return sum + weight * linear
	}, 0)
}

function computeContrast(...colors: [string, string]) {
	const luminances = colors.map(computeLuminance)
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each(Object.entries(palettes))("the %s palette", (_, colors) => {
	test.each(BACKGROUNDS_BY_TEXT_COLOR)("%s text meets WCAG AA", (textColor, backgrounds) => {
		const failingBackgrounds = backgrounds.filter(
			(background) => computeContrast(colors[textColor], colors[background]) < MIN_TEXT_CONTRAST,
		)

		expect(failingBackgrounds).toEqual([])
	})
})
