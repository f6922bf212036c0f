import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { ProgressSteps } from "@/components/ui/ProgressSteps"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { MAX_FIXED_FONT_SCALE } from "@/helpers/theme"

interface StepHeaderProps {
	title: string
	/** Counted from 1. */
	step: number
	stepCount: number
	/** Shows a skip button in place of the back button and the step count. */
	onSkip?: () => void
}

export function StepHeader({ title, step, stepCount, onSkip }: StepHeaderProps) {
	const { t } = useTranslation()

	return (
		<ScreenHeader
			variant={onSkip ? "plain" : "back"}
			title={title}
			actions={
				onSkip ? (
					<Button variant="text" small label={t("children.steps.skip")} onPress={onSkip} />
				) : (
					<AppText variant="caption" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} color="muted">
						{t("common.stepProgress", { step, stepCount })}
					</AppText>
				)
			}
		>
			<ProgressSteps step={step} stepCount={stepCount} />
		</ScreenHeader>
	)
}
