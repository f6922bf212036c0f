import { zodResolver } from "@hookform/resolvers/zod"
import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ChildStep } from "@/components/children/steps/ChildStep"
import { ClassStep } from "@/components/children/steps/ClassStep"
import { InviteStep } from "@/components/children/steps/InviteStep"
import { PlacementResult } from "@/components/children/steps/PlacementResult"
import { SchoolStep } from "@/components/children/steps/SchoolStep"
import { StepHeader } from "@/components/children/steps/StepHeader"
import { buildChildSchema } from "@/helpers/childForms"
import type { ClassChoice } from "@/helpers/classChoice"
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation"
import { useReceivedInvites } from "@/hooks/useInvites"
import { useMutation } from "@/hooks/useMutation"
import { useProfile } from "@/hooks/useProfile"
import { useStepBack } from "@/hooks/useStepBack"
import type { ChildInput, ChildWithPlacement, SchoolRecord } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

const SCHOOL_STEP = 1
const CLASS_STEP = 2
const CHILD_STEP = 3

export function AddChildScreen({ navigation, route }: RootScreenProps<"AddChild">) {
	const { t } = useTranslation()
	const { lastName } = useProfile()
	const invites = useReceivedInvites() ?? []
	const [clientId] = useState(randomUUID)
	const [hasSkippedInvites, setHasSkippedInvites] = useState(false)
	const [step, setStep] = useState(SCHOOL_STEP)
	const [school, setSchool] = useState<SchoolRecord | null>(null)
	const [choice, setChoice] = useState<ClassChoice | null>(null)
	const [isHidden, setIsHidden] = useState(false)
	const [result, setResult] = useState<ChildWithPlacement | null>(null)
	const { control, handleSubmit, formState } = useForm({
		resolver: zodResolver(buildChildSchema(t)),
		defaultValues: { firstName: "", lastName, birthDate: null },
	})
	const { mutate, isMutating } = useMutation(
		(api, body: ChildInput) => api.POST("/children", { body }),
		{ onSuccess: setResult },
	)
	useStepBack(step > SCHOOL_STEP && !result, () => setStep(step - 1))
	useDiscardConfirmation(formState.isDirty && step === SCHOOL_STEP && !result)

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
		return <SchoolStep header={header} onSelect={handleSchoolSelect} />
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
	return (
		<ChildStep
			header={header}
			control={control}
			grade={choice.grade}
			isHidden={isHidden}
			isSubmitting={isMutating}
			onHiddenChange={setIsHidden}
			onSubmit={handleSubmit((details) =>
				mutate({ clientId, schoolId: school.id, hidden: isHidden, ...choice, ...details }),
			)}
		/>
	)
}
