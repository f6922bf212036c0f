import type { Direction } from "@/lib/languages"

// Unlike React Native, react-native-web does not mirror the alignment of a Text, and its FlatList
// cannot handle the negative scroll offsets of a right-to-left list.
const RIGHT_TO_LEFT_CSS = `
	[dir=rtl] .text-left:not(.text-center) { text-align: right }
	[data-testid=gallery-pages] { direction: ltr }
`

export async function setBrowserLayoutDirection(direction: Direction): Promise<void> {
	document.documentElement.dir = direction
	document.adoptedStyleSheets = [await new CSSStyleSheet().replace(RIGHT_TO_LEFT_CSS)]
}
