import type { Direction } from "@/lib/languages"

// React Native mirrors the alignment of a Text in a right-to-left layout. A browser does not.
const MIRRORING_RULE = "[dir=rtl] .text-left:not(.text-center) { text-align: right }"

export async function setBrowserLayoutDirection(direction: Direction): Promise<void> {
	document.documentElement.dir = direction
	document.adoptedStyleSheets = [await new CSSStyleSheet().replace(MIRRORING_RULE)]
}
