import { Text, View } from "react-native"
import { useLanguage } from "@/contexts/LanguageContext"
import { formatDayMonth, formatMonthAbbreviation, type DateInput } from "@/helpers/dates"
import type { Tone } from "@/helpers/theme"
import { dayjs } from "@/lib/dayjs"
import { getFontClass } from "./fontClasses"

const MAX_FONT_SCALE = 1.3

interface DateTileProps {
	date: DateInput
	tone?: Tone
}

export function DateTile({ date, tone = "accent" }: DateTileProps) {
	const monthFontClass = getFontClass(useLanguage(), "extrabold")

	return (
		<View
			accessible
			role="img"
			aria-label={formatDayMonth(date)}
			className={`min-h-[52px] min-w-[50px] items-center justify-center rounded-field p-1 bg-${tone}-tint`}
		>
			<Text
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				className={`font-extrabold text-[20px] leading-[25px] text-${tone}`}
			>
				{dayjs(date).date()}
			</Text>
			<Text
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				className={`-mt-0.5 text-xs uppercase ${monthFontClass} text-${tone}`}
			>
				{formatMonthAbbreviation(date)}
			</Text>
		</View>
	)
}
