import { clsx } from "clsx"
import { range } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

interface ProgressStepsProps {
	/** The current step, counted from 1. */
	step: number
	stepCount: number
}

export function ProgressSteps({ step, stepCount }: ProgressStepsProps) {
	const { t } = useTranslation()

	return (
		<View
			accessible
			role="progressbar"
			aria-label={t("common.stepProgress", { step, stepCount })}
			aria-valuemin={0}
			aria-valuemax={stepCount}
			aria-valuenow={step}
			className="flex-row gap-1.5"
		>
			{range(stepCount).map((index) => (
				<View
					key={index}
					className={clsx("h-1.5 flex-1 rounded-full", index < step ? "bg-primary" : "bg-border")}
				/>
			))}
		</View>
	)
}
