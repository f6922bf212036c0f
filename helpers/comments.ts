import type { CommentEntity, Person } from "@/types/api"
import type { PendingWrite } from "@/types/writes"

export interface PostComment extends Omit<CommentEntity, "type" | "parentType"> {
	/** Set while the comment is in the write queue. */
	write?: PendingWrite<"comment">
}

function buildPendingComment(write: PendingWrite<"comment">, author: Person): PostComment {
	return {
		id: write.clientId,
		clientId: write.clientId,
		parentId: write.postId,
		author,
		text: write.text,
		photo: write.photo ?? null,
		createdAt: write.createdAt,
		isPhotoWithheld: false,
		isEdited: false,
		canEdit: false,
		canDelete: false,
		write,
	}
}

/** Returns `comments`, followed by those of the user's `writes` that the server has not stored. */
export function appendPendingComments(
	comments: CommentEntity[],
	writes: PendingWrite<"comment">[],
	user: Person,
): PostComment[] {
	const storedClientIds = new Set(comments.map(({ clientId }) => clientId))
	const unsentWrites = writes.filter(({ clientId }) => !storedClientIds.has(clientId))
	return [...comments, ...unsentWrites.map((write) => buildPendingComment(write, user))]
}
