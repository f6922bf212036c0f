import { useMemo } from "react"
import { useSession } from "@/contexts/SessionContext"
import type { ProfileEntity } from "@/types/api"
import { useEntity } from "./useEntities"
import { usePendingWrites } from "./usePendingWrites"

/** Returns the user's profile, with queued changes of preferences applied. */
export function useProfile(): ProfileEntity {
	const { userId, initialProfile } = useSession()
	const storedProfile = useEntity("profile", userId) ?? initialProfile
	const writes = usePendingWrites("preferences")

	return useMemo(
		() => writes.reduce((profile, write) => ({ ...profile, ...write.changes }), storedProfile),
		[storedProfile, writes],
	)
}
