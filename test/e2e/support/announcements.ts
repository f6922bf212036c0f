import { randomUUID } from "node:crypto"
import type { AnnouncementInput } from "@/types/api"
import { getData, type TestUser } from "./users"

/** Publishes a single-choice poll with the options "Ute" and "Inne", and returns its id. */
export async function createAnnouncement(
	author: TestUser,
	classId: string,
	overrides: Partial<AnnouncementInput> = {},
) {
	const body = {
		clientId: randomUUID(),
		text: "Hvor skal vi ha avslutningen?",
		audience: { classIds: [classId] },
		poll: { options: ["Ute", "Inne"] },
		...overrides,
	}
	return (await getData(author.api.POST("/announcements", { body }))).id
}

export function castVote(user: TestUser, announcementId: string, optionIndexes: number[]) {
	return user.api.PUT("/announcements/{announcement_id}/vote", {
		params: { path: { announcement_id: announcementId } },
		body: { optionIndexes },
	})
}

export function createComment(user: TestUser, postId: string, text: string) {
	return user.api.POST("/posts/{post_id}/comments", {
		params: { path: { post_id: postId } },
		body: { clientId: randomUUID(), text },
	})
}
