import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"
import { useConfirm } from "@/contexts/ConfirmContext"
import type { ClassChoice } from "@/helpers/classChoice"
import { getRolloverYear } from "@/helpers/placements"
import { useClassChangeDisclosure } from "@/hooks/useClassChangeDisclosure"
import { useMutation } from "@/hooks/useMutation"
import { useStepBack } from "@/hooks/useStepBack"
import type { ChildEntity, PlacementEntity, SchoolRecord } from "@/types/api"
import { ClassStep } from "./ClassStep"
import { PlacementResult } from "./PlacementResult"
import { SchoolStep } from "./SchoolStep"
import { StepHeader } from "./StepHeader"

interface ChangeClassStepsProps {
	child: ChildEntity
	placements: PlacementEntity[]
	initialSchool: SchoolRecord | null
	/** A class at `initialSchool`. */
	initialChoice?: ClassChoice
}

export function ChangeClassSteps({
	child,
	placements,
	initialSchool,
	initialChoice,
}: ChangeClassStepsProps) {
	const { t } = useTranslation()
	const confirm = useConfirm()
	const disclosure = useClassChangeDisclosure(child)
	const [clientId] = useState(randomUUID)
	const [school, setSchool] = useState(initialSchool)
	const [result, setResult] = useState<PlacementEntity | null>(null)
	const rolloverYear = getRolloverYear(placements)
	const activePlacements = placements.filter(({ status }) => status === "active")

	const { mutate, isMutating } = useMutation(
		(api, schoolId: string, choice: ClassChoice) =>
			api.POST("/children/{child_id}/placements", {
				params: { path: { child_id: child.id } },
				body: { clientId, schoolId, ...choice },
			}),
		{ onSuccess: setResult },
	)
	useStepBack(!!school && !initialSchool && !result, () => setSchool(null))

	async function confirmLeavingClass(): Promise<boolean> {
		const className = activePlacements[0]?.schoolClass.label
		// After a rollover, the old class ends whatever the family chooses.
		if (!className || rolloverYear !== null) return true
		return confirm({
			title: t("children.change.confirmTitle", { className }),
			message: `${t("children.change.confirmMessage", { className })} ${disclosure}`.trim(),
			confirmLabel: t("children.change.confirm"),
			destructive: false,
		})
	}

	if (result) return <PlacementResult child={child} placement={result} />

	const title = t("children.change.title", { childName: child.firstName })
	const header = <StepHeader title={title} step={school ? 2 : 1} stepCount={2} />
	if (!school) return <SchoolStep header={header} onSelect={setSchool} />

	const latestClass = placements.findLast(
		({ schoolClass }) => schoolClass.schoolId === school.id,
	)?.schoolClass
	const preselectedChoice = school.id === initialSchool?.id ? initialChoice : undefined
	return (
		<ClassStep
			header={header}
			school={school}
			fixedYear={rolloverYear}
			currentClassIds={activePlacements.map(({ classId }) => classId)}
			initialChoice={preselectedChoice ?? { grade: latestClass?.grade ?? null }}
			submitLabel={t("children.change.submit")}
			isSubmitting={isMutating}
			onChangeSchool={() => setSchool(null)}
			onSubmit={async (choice) => {
				if (await confirmLeavingClass()) await mutate(school.id, choice)
			}}
		>
			{!!disclosure && (
				<Notice
					icon="eye"
					title={disclosure}
					message={child.guardianIds.length > 1 ? t("children.change.keepPrivate") : ""}
				/>
			)}
		</ClassStep>
	)
}
