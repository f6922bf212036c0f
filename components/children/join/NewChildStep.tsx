import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { buildClassChoice } from "@/helpers/classChoice"
import { useAddChildForm } from "@/hooks/useAddChildForm"
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation"
import { useReceivedInvites } from "@/hooks/useInvites"
import { ChildStep } from "../steps/ChildStep"
import { InviteStep } from "../steps/InviteStep"
import { PlacementResult } from "../steps/PlacementResult"
import { InvitedClassCard, type InvitedClassProps } from "./InvitedClassCard"

/** Add child, with the class chosen. */
export function NewChildStep({ schoolClass }: InvitedClassProps) {
	const { t } = useTranslation()
	const form = useAddChildForm()
	const invites = useReceivedInvites() ?? []
	const [hasSkippedInvites, setHasSkippedInvites] = useState(false)
	useDiscardConfirmation(form.isDirty && !form.result)

	if (form.result) return <PlacementResult {...form.result} />
	if (invites.length > 0 && !hasSkippedInvites) {
		return <InviteStep invites={invites} onContinue={() => setHasSkippedInvites(true)} />
	}
	return (
		<ChildStep
			header={<ScreenHeader title={t("children.add")} />}
			form={form}
			schoolId={schoolClass.schoolId}
			choice={buildClassChoice(schoolClass)}
		>
			<InvitedClassCard schoolClass={schoolClass} />
		</ChildStep>
	)
}
