import type { Transaction } from "@/services/database/database"
import { getValue, setValue } from "@/services/database/values"
import type { Write } from "@/types/writes"

/** Returns the key of the composer's draft in a conversation or under a post. */
export function getTextDraftKey(conversationOrPostId: string): string {
	return `text:${conversationOrPostId}`
}

/** Appends the text of a rejected message or comment to its draft, and returns the draft. */
export async function restoreTextDraft(transaction: Transaction, write: Write): Promise<string> {
	if (write.kind !== "message" && write.kind !== "comment") return ""

	const key = getTextDraftKey(write.kind === "message" ? write.conversationId : write.postId)
	const draft = await getValue<string>(transaction, "drafts", key)
	const newDraft = [draft, write.text].filter(Boolean).join("\n")
	await setValue(transaction, "drafts", key, newDraft)
	return newDraft
}
