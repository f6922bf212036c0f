import { clsx } from "clsx"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Card } from "@/components/ui/Card"
import { FieldError } from "@/components/ui/FieldError"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { ALL_GRADES } from "@/helpers/classChoice"

const MAX_GRADES_PER_ROW = 7

interface GradeFieldProps {
	/** The grades shown until the user asks for all of them. */
	schoolGrades: number[]
	value: number | null
	error?: string
	onChange: (grade: number) => void
}

export function GradeField({ schoolGrades, value, error, onChange }: GradeFieldProps) {
	const { t } = useTranslation()
	const [isExpanded, setIsExpanded] = useState(value !== null && !schoolGrades.includes(value))
	const grades = isExpanded ? ALL_GRADES : schoolGrades
	const expandAction = { label: t("children.steps.allGrades"), onPress: () => setIsExpanded(true) }

	return (
		<>
			<SectionTitle
				title={t("children.steps.grade")}
				action={grades.length < ALL_GRADES.length ? expandAction : undefined}
			/>
			<Card role="radiogroup" aria-label={t("children.steps.grade")}>
				<View className="-m-0.5 flex-row flex-wrap">
					{grades.map((grade) => (
						<Pressable
							key={grade}
							role="radio"
							aria-label={t("children.steps.gradeLabel", { grade })}
							aria-checked={grade === value}
							onPress={() => onChange(grade)}
							className={clsx(
								"w-1/5 p-0.5 active:opacity-70",
								// Seven 44-point targets fit in a row from a screen width of 375.
								grades.length <= MAX_GRADES_PER_ROW && "min-[375px]:w-[14.28%]",
							)}
						>
							<View
								className={clsx(
									"min-h-11 items-center justify-center rounded-field",
									grade === value ? "bg-primary" : "bg-background",
								)}
							>
								<AppText variant="bodyStrong" color={grade === value ? "on-primary" : "foreground"}>
									{grade}
								</AppText>
							</View>
						</Pressable>
					))}
				</View>
			</Card>
			<FieldError message={error} />
		</>
	)
}
