import { getDirection, needsSystemFont } from "@/lib/languages"

type FontWeight = "regular" | "bold" | "extrabold"

const NUNITO_CLASSES = { regular: "font-regular", bold: "font-bold", extrabold: "font-extrabold" }
const SYSTEM_FONT_CLASSES = { regular: "font-[400]", bold: "font-[700]", extrabold: "font-[700]" }

export function getFontClass(language: string, weight: FontWeight): string {
	// These scripts have marks above and below the letters, which Nunito's line heights would clip.
	if (needsSystemFont(language)) return `${SYSTEM_FONT_CLASSES[weight]} leading-relaxed`
	return NUNITO_CLASSES[weight]
}

/** Sets no line height, which misaligns the text of a TextInput on iOS. */
export function getInputFontClass(language: string): string {
	const fontClasses = needsSystemFont(language) ? SYSTEM_FONT_CLASSES : NUNITO_CLASSES
	// React Native mirrors the alignment of a Text, but not of a TextInput.
	const alignmentClass = getDirection(language) === "rtl" ? "text-right" : "text-left"
	return `${fontClasses.regular} ${alignmentClass} text-[16px]`
}
