import { clsx } from "clsx"
import { Text, type TextProps } from "react-native"
import type { ColorName } from "@/helpers/theme"

const VARIANT_CLASSES = {
	display: "font-extrabold text-3xl",
	largeTitle: "font-extrabold text-2xl",
	title: "font-extrabold text-xl",
	heading: "font-extrabold text-lg",
	body: "font-regular text-base",
	bodyStrong: "font-bold text-base",
	caption: "font-regular text-sm",
	captionStrong: "font-bold text-sm",
	small: "font-regular text-xs",
	smallStrong: "font-bold text-xs",
}

export type TextVariant = keyof typeof VARIANT_CLASSES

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

export function AppText({
	variant = "body",
	color = "foreground",
	className,
	...textProps
}: AppTextProps) {
	return (
		<Text
			maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
			className={clsx(VARIANT_CLASSES[variant], `text-${color}`, className)}
			{...textProps}
		/>
	)
}
