import { dayjs } from "@/lib/dayjs"
import type { InviteEntity } from "@/types/api"
import { useEntities } from "./useEntities"

/** An expired invite stays in the database until the server's next cleanup is synced. */
function useOpenInvites(): InviteEntity[] | undefined {
	return useEntities("invite")?.filter((invite) => dayjs().isBefore(invite.expiresAt))
}

export function useReceivedInvites(): InviteEntity[] | undefined {
	return useOpenInvites()?.filter((invite) => !invite.sent)
}

export function useSentInvites(childId: string): InviteEntity[] | undefined {
	return useOpenInvites()?.filter((invite) => invite.sent?.childId === childId)
}
