import useSWR from "swr"
import { useSession } from "@/contexts/SessionContext"
import { isSelectionEmpty, toAudienceInput, type AudienceSelection } from "@/helpers/audience"
import { unwrap } from "@/services/api/unwrap"
import { useIsOnline } from "./useIsOnline"

/** Returns the number of families that `selection` reaches, or undefined while it is unknown. */
export function useAudienceSize(selection: AudienceSelection): number | undefined {
	const { api } = useSession()
	const isOnline = useIsOnline()
	const body = toAudienceInput(selection)

	const { data } = useSWR(
		isOnline && !isSelectionEmpty(selection) ? ["audienceSize", body] : null,
		() => unwrap(api.POST("/audience-size", { body })),
	)
	return data?.familyCount
}
