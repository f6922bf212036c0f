import { clsx } from "clsx"
import { Pressable, View } from "react-native"
import { MAX_FIXED_FONT_SCALE, shadows } from "@/helpers/theme"
import { AppText } from "./AppText"

interface SegmentedControlProps<Value extends string> {
	options: readonly { value: Value; label: string }[]
	value: Value
	onChange: (value: NoInfer<Value>) => void
}

export function SegmentedControl<Value extends string>({
	options,
	value,
	onChange,
}: SegmentedControlProps<Value>) {
	return (
		<View role="tablist" className="flex-row flex-wrap rounded-field bg-background px-1">
			{options.map((option) => {
				const isSelected = option.value === value
				return (
					<Pressable
						key={option.value}
						role="tab"
						aria-selected={isSelected}
						onPress={() => onChange(option.value)}
						className="max-w-full grow py-1 active:opacity-70"
					>
						<View
							className={clsx(
								"min-h-9 justify-center rounded-xl px-2 py-1",
								isSelected ? "bg-surface" : "bg-background",
							)}
							style={isSelected ? shadows.card : undefined}
						>
							<AppText
								variant="captionStrong"
								maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
								color={isSelected ? "foreground" : "muted"}
								className="text-center"
							>
								{option.label}
							</AppText>
						</View>
					</Pressable>
				)
			})}
		</View>
	)
}
