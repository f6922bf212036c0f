import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ChildStep } from "@/components/children/steps/ChildStep"
import { ClassStep } from "@/components/children/steps/ClassStep"
import { InviteStep } from "@/components/children/steps/InviteStep"
import { PlacementResult } from "@/components/children/steps/PlacementResult"
import { SchoolStep } from "@/components/children/steps/SchoolStep"
import { StepHeader } from "@/components/children/steps/StepHeader"
import { Button } from "@/components/ui/Button"
import type { ClassChoice } from "@/helpers/classChoice"
import { useAddChildForm } from "@/hooks/useAddChildForm"
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation"
import { useReceivedInvites } from "@/hooks/useInvites"
import { useStepBack } from "@/hooks/useStepBack"
import type { SchoolRecord } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

const SCHOOL_STEP = 1
const CLASS_STEP = 2
const CHILD_STEP = 3

export function AddChildScreen({ navigation, route }: RootScreenProps<"AddChild">) {
	const { t } = useTranslation()
	const form = useAddChildForm()
	const invites = useReceivedInvites() ?? []
	const [hasSkippedInvites, setHasSkippedInvites] = useState(false)
	const [step, setStep] = useState(SCHOOL_STEP)
	const [school, setSchool] = useState<SchoolRecord | null>(null)
	const [choice, setChoice] = useState<ClassChoice | null>(null)
	const { result } = form
	useStepBack(step > SCHOOL_STEP && !result, () => setStep(step - 1))
	useDiscardConfirmation(form.isDirty && step === SCHOOL_STEP && !result)

	function handleSchoolSelect(newSchool: SchoolRecord) {
		if (newSchool.id !== school?.id) setChoice(null)
		setSchool(newSchool)
		setStep(CLASS_STEP)
	}

	function handleClassSubmit(newChoice: ClassChoice) {
		setChoice(newChoice)
		setStep(CHILD_STEP)
	}

	if (result) return <PlacementResult {...result} />
	if (step === SCHOOL_STEP && invites.length > 0 && !hasSkippedInvites) {
		return <InviteStep invites={invites} onContinue={() => setHasSkippedInvites(true)} />
	}

	const canSkip = route.params?.isOnboarding && step === SCHOOL_STEP
	const header = (
		<StepHeader
			title={t("children.add")}
			step={step}
			stepCount={CHILD_STEP}
			onSkip={canSkip ? navigation.goBack : undefined}
		/>
	)

	if (step === SCHOOL_STEP || !school) {
		const footer = (
			<Button
				variant="text"
				small
				label={t("home.haveInviteCode")}
				onPress={() => navigation.replace("JoinClass")}
			/>
		)
		return <SchoolStep header={header} footer={footer} onSelect={handleSchoolSelect} />
	}
	if (step === CLASS_STEP || !choice) {
		return (
			<ClassStep
				header={header}
				school={school}
				initialChoice={choice}
				submitLabel={t("common.next")}
				onChangeSchool={() => setStep(SCHOOL_STEP)}
				onSubmit={handleClassSubmit}
			/>
		)
	}
	return <ChildStep header={header} form={form} schoolId={school.id} choice={choice} />
}
