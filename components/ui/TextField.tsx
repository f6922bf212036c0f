import { clsx } from "clsx"
import { useState, type ReactNode, type Ref } from "react"
import { TextInput, View, type TextInputProps } from "react-native"
import { useLanguage } from "@/contexts/LanguageContext"
import { useColors } from "@/contexts/ThemeContext"
import { AppText } from "./AppText"
import { FieldError } from "./FieldError"
import { getInputFontClass } from "./fontClasses"
import { Icon, type IconName } from "./Icon"

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
	label: string
	/** Shows the label as the placeholder instead of above the field. */
	hideLabel?: boolean
	hint?: string
	error?: string
	icon?: IconName
	trailing?: ReactNode
	ref?: Ref<TextInput>
}

export function TextField({
	label,
	hideLabel = false,
	hint,
	error,
	icon,
	trailing,
	className,
	onFocus,
	onBlur,
	...inputProps
}: TextFieldProps) {
	const colors = useColors()
	const language = useLanguage()
	const [isFocused, setIsFocused] = useState(false)
	const borderClass = isFocused ? "border-primary" : "border-background"

	return (
		<View className={clsx("gap-1.5", className)}>
			{!hideLabel && <AppText variant="captionStrong">{label}</AppText>}
			<View
				className={clsx(
					"flex-row rounded-field border-2",
					isFocused ? "bg-surface" : "bg-background",
					error ? "border-danger" : borderClass,
				)}
			>
				{icon && (
					<View className={clsx("-me-1 ps-3", inputProps.multiline ? "pt-3" : "justify-center")}>
						<Icon name={icon} color="muted" />
					</View>
				)}
				<TextInput
					aria-label={label}
					placeholder={hideLabel ? label : undefined}
					placeholderTextColor={colors.muted}
					cursorColor={colors.primary}
					textAlignVertical={inputProps.multiline ? "top" : "center"}
					onFocus={(event) => {
						setIsFocused(true)
						onFocus?.(event)
					}}
					onBlur={(event) => {
						setIsFocused(false)
						onBlur?.(event)
					}}
					// A right-to-left field would reverse the order of the digit groups.
					style={inputProps.inputMode === "tel" && { direction: "ltr" }}
					className={clsx(
						"min-w-0 flex-1 px-3 py-2.5",
						getInputFontClass(language),
						inputProps.multiline ? "max-h-60 min-h-28" : "min-h-11",
						inputProps.editable === false ? "text-muted" : "text-foreground",
					)}
					{...inputProps}
				/>
				{trailing}
			</View>
			<FieldError message={error} />
			{!!hint && !error && (
				<AppText variant="caption" color="muted">
					{hint}
				</AppText>
			)}
		</View>
	)
}
