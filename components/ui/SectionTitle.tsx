import { clsx } from "clsx"
import { View } from "react-native"
import { AppText } from "./AppText"
import { Button, type ButtonAction } from "./Button"

interface SectionTitleProps {
	title: string
	action?: ButtonAction
	className?: string
}

export function SectionTitle({ title, action, className }: SectionTitleProps) {
	return (
		<View className={clsx("flex-row flex-wrap items-center gap-3 px-1 pt-1", className)}>
			<AppText role="heading" variant="heading" className="max-w-full grow">
				{title}
			</AppText>
			{action && <Button variant="text" small className="-my-2.5" {...action} />}
		</View>
	)
}
