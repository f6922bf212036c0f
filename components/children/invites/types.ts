import type { ReactNode } from "react"
import type { ChildEntity, InviteInput } from "@/types/api"

export type InviteRecipient = Omit<InviteInput, "clientId">

export interface InviteFormProps {
	header: ReactNode
	child: ChildEntity
	isSubmitting: boolean
	onSubmit: (recipient: InviteRecipient) => void
}
