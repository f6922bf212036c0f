import { useNavigation } from "@react-navigation/native"
import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { formatPhoneInvite, type PhoneInviteText } from "@/helpers/invites"
import { useMutation } from "@/hooks/useMutation"
import { showToast } from "@/lib/toast"
import type { ChildEntity, InviteEntity } from "@/types/api"
import { GuardianInviteForm } from "./GuardianInviteForm"
import { InviteCodeResult } from "./InviteCodeResult"
import { PhoneInviteForm } from "./PhoneInviteForm"
import type { InviteRecipient } from "./types"

interface InviteEditorProps {
	child: ChildEntity
	initialGuardianId?: string
}

export function InviteEditor({ child, initialGuardianId }: InviteEditorProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const [method, setMethod] = useState<"phone" | "list">(initialGuardianId ? "list" : "phone")
	const [inviteText, setInviteText] = useState<PhoneInviteText | null>(null)

	function handleSuccess(invite: InviteEntity) {
		const text = formatPhoneInvite(invite)
		if (text) return setInviteText(text)
		showToast(t("children.invite.sent"), "success")
		navigation.goBack()
	}

	// The server deduplicates invites by recipient. A reused clientId would ignore a corrected number.
	const { mutate, isMutating } = useMutation(
		(api, recipient: InviteRecipient) =>
			api.POST("/children/{child_id}/invites", {
				params: { path: { child_id: child.id } },
				body: { clientId: randomUUID(), ...recipient },
			}),
		{ onSuccess: handleSuccess },
	)

	if (inviteText) return <InviteCodeResult inviteText={inviteText} />

	const header = (
		<ScreenHeader variant="close" title={t("children.invite.title")}>
			<SegmentedControl
				options={[
					{ value: "phone", label: t("children.invite.byPhone") },
					{ value: "list", label: t("children.invite.fromClass") },
				]}
				value={method}
				onChange={setMethod}
			/>
		</ScreenHeader>
	)
	const formProps = { header, child, isSubmitting: isMutating, onSubmit: mutate }

	if (method === "phone") return <PhoneInviteForm {...formProps} />
	return <GuardianInviteForm initialGuardianId={initialGuardianId} {...formProps} />
}
