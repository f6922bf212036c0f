import { useSession } from "@/contexts/SessionContext"
import { useStore } from "./useStore"

/** Returns false while the phone has no connection or the server does not answer. */
export function useIsOnline(): boolean {
	return useStore(useSession().isOnline)
}
