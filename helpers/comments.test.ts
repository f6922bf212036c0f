import { buildPerson } from "@/test/factories/people"
import { buildComment } from "@/test/factories/posts"
import type { PendingWrite } from "@/types/writes"
import { appendPendingComments } from "./comments"

const user = buildPerson()
const write: PendingWrite<"comment"> = {
	kind: "comment",
	postId: "post",
	text: "Takk!",
	clientId: "client",
	createdAt: "2026-08-17T08:00:00Z",
	isFailed: false,
}

test("a queued comment follows the stored ones", () => {
	const comment = buildComment()

	expect(appendPendingComments([comment], [write], user)).toMatchObject([
		comment,
		{ text: "Takk!", author: user, write },
	])
})

test("a comment whose response was lost shows once and is not pending", () => {
	const comment = buildComment({ clientId: write.clientId })

	expect(appendPendingComments([comment], [write], user)).toEqual([comment])
})
