import { randomUUID } from "node:crypto"
import { getData, type TestUser } from "./users"

export function claimBoardSeat(user: TestUser, schoolId: string) {
	return getData(
		user.api.POST("/schools/{school_id}/board/claim", {
			params: { path: { school_id: schoolId } },
		}),
	)
}

export function proposeMatter(user: TestUser, schoolId: string, title: string) {
	return getData(
		user.api.POST("/council-matters", { body: { clientId: randomUUID(), schoolId, title } }),
	)
}
