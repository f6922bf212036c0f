import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { shadows } from "@/helpers/theme"
import { AppText } from "./AppText"
import { Button } from "./Button"
import { Overlay } from "./Overlay"

export interface ConfirmOptions {
	title: string
	/** Names what is lost or revealed by confirming. */
	message: string
	confirmLabel: string
	cancelLabel?: string
	/** Defaults to true. */
	destructive?: boolean
}

interface ConfirmDialogProps extends ConfirmOptions {
	onAnswer: (isConfirmed: boolean) => void
}

export function ConfirmDialog({
	title,
	message,
	confirmLabel,
	cancelLabel,
	destructive = true,
	onAnswer,
}: ConfirmDialogProps) {
	const { t } = useTranslation()

	return (
		<Overlay label={title} onClose={() => onAnswer(false)}>
			<View
				role="alertdialog"
				aria-label={title}
				className="my-auto max-h-[80%] w-[88%] max-w-sm self-center rounded-sheet border border-border bg-surface"
				style={shadows.floating}
			>
				<ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-6">
					<AppText role="heading" variant="title" className="text-center">
						{title}
					</AppText>
					<AppText color="muted" className="mb-3 text-center">
						{message}
					</AppText>
					<Button
						label={confirmLabel}
						variant={destructive ? "danger" : "primary"}
						onPress={() => onAnswer(true)}
					/>
					<Button
						label={cancelLabel ?? t("common.cancel")}
						variant="secondary"
						onPress={() => onAnswer(false)}
					/>
				</ScrollView>
			</View>
		</Overlay>
	)
}
