import { clsx } from "clsx"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useCompactLayout } from "@/hooks/useCompactLayout"
import { AppText } from "./AppText"
import { Button, type ButtonAction } from "./Button"
import { Illustration, type IllustrationName } from "./Illustration"

interface EmptyStateProps {
	illustration: IllustrationName
	title: string
	message?: string
	action?: ButtonAction
	/** Secondary actions, shown under the button. */
	children?: ReactNode
}

export function EmptyState({ illustration, title, message, action, children }: EmptyStateProps) {
	const { isNarrow, isShort } = useCompactLayout()

	return (
		<View
			className={clsx(
				"grow items-center justify-center gap-2",
				!isNarrow && "px-4",
				!isShort && "py-6",
			)}
		>
			<Illustration name={illustration} size={isShort ? 112 : 180} />
			<AppText role="heading" variant="title" className="max-w-full text-center">
				{title}
			</AppText>
			{!!message && (
				<AppText color="muted" className="w-full max-w-xs text-center">
					{message}
				</AppText>
			)}
			{action && <Button className="mt-3" {...action} />}
			{children}
		</View>
	)
}
