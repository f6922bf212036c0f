import { clsx } from "clsx"
import { memo } from "react"
import { Text, type TextProps } from "react-native"
import { useLanguage } from "@/contexts/LanguageContext"
import type { ColorName } from "@/helpers/theme"
import { getFontClass } from "./fontClasses"

const VARIANTS = {
	display: { weight: "extrabold", sizeClass: "text-3xl" },
	largeTitle: { weight: "extrabold", sizeClass: "text-2xl" },
	title: { weight: "extrabold", sizeClass: "text-xl" },
	heading: { weight: "extrabold", sizeClass: "text-lg" },
	body: { weight: "regular", sizeClass: "text-base" },
	bodyStrong: { weight: "bold", sizeClass: "text-base" },
	caption: { weight: "regular", sizeClass: "text-sm" },
	captionStrong: { weight: "bold", sizeClass: "text-sm" },
	small: { weight: "regular", sizeClass: "text-xs" },
	smallStrong: { weight: "bold", sizeClass: "text-xs" },
} as const

export type TextVariant = keyof typeof VARIANTS

// Titles scale less than body text, as the system's own do, so that one word still fits a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
	display: 1.2,
	largeTitle: 1.3,
	title: 1.5,
}

export interface AppTextProps extends TextProps {
	variant?: TextVariant
	color?: ColorName
}

export const AppText = memo(function AppText({
	variant = "body",
	color = "foreground",
	className,
	...textProps
}: AppTextProps) {
	const language = useLanguage()
	const { weight, sizeClass } = VARIANTS[variant]

	return (
		<Text
			maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
			// React Native mirrors `text-left`. Without it, iOS aligns by the phone's language.
			className={clsx(
				getFontClass(language, weight),
				sizeClass,
				`text-left text-${color}`,
				className,
			)}
			{...textProps}
		/>
	)
})
