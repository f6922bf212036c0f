import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"
import { MAX_FIXED_FONT_SCALE } from "@/helpers/theme"
import { Icon } from "./Icon"
import { TextField } from "./TextField"

interface SearchFieldProps {
	/** Also the name that screen readers announce. */
	placeholder?: string
	value: string
	autoFocus?: boolean
	onChangeText: (text: string) => void
}

export function SearchField({ placeholder, value, autoFocus, onChangeText }: SearchFieldProps) {
	const { t } = useTranslation()

	return (
		<TextField
			role="searchbox"
			label={placeholder ?? t("common.search")}
			hideLabel
			maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
			icon="search"
			value={value}
			onChangeText={onChangeText}
			autoFocus={autoFocus}
			autoCapitalize="none"
			autoComplete="off"
			autoCorrect={false}
			enterKeyHint="search"
			trailing={
				value !== "" && (
					<Pressable
						role="button"
						aria-label={t("common.clearSearch")}
						onPress={() => onChangeText("")}
						className="w-11 items-center justify-center active:opacity-60"
					>
						<Icon name="close-circle" color="muted" />
					</Pressable>
				)
			}
		/>
	)
}
