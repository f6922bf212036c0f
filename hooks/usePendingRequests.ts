import type { ClassEntity, PlacementRequestEntity } from "@/types/api"
import { useEntities } from "./useEntities"

export interface PendingRequest {
	request: PlacementRequestEntity
	schoolClass: ClassEntity
}

/** Returns the requests to join the user's classes, oldest first, or undefined while reading. */
export function usePendingRequests(): PendingRequest[] | undefined {
	const classes = useEntities("class")
	const requests = useEntities("placementRequest")
	if (!classes || !requests) return undefined

	return requests.flatMap((request) => {
		const schoolClass = classes.find(({ id }) => id === request.classId)
		return schoolClass && request.status === "pending" ? [{ request, schoolClass }] : []
	})
}
