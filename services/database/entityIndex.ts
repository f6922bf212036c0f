import type { EntityType } from "@/types/api"
import type { Entity, EntityOfType } from "@/types/entities"

interface EntityIndex {
	parentId?: string
	sortKey?: number
}

const indexById = (): EntityIndex => ({})

const indexByCreation = (entity: { createdAt: string }): EntityIndex => ({
	sortKey: Date.parse(entity.createdAt),
})

/** A new or changed entry needs a migration that empties `sync_state.cursor`, to fetch all again. */
const INDEXERS: { [Type in EntityType]: (entity: EntityOfType<Type>) => EntityIndex } = {
	announcement: indexByCreation,
	block: indexByCreation,
	child: indexById,
	class: indexById,
	comment: (comment) => ({ parentId: comment.parentId, ...indexByCreation(comment) }),
	conversation: indexByCreation,
	council: (council) => ({ parentId: council.schoolId }),
	councilMatter: (matter) => ({ parentId: matter.schoolId, ...indexByCreation(matter) }),
	councilRole: (role) => ({ parentId: role.schoolId }),
	event: (event) => ({ sortKey: Date.parse(event.start) }),
	friendGroupRound: (round) => ({ parentId: round.classId, ...indexByCreation(round) }),
	guardian: indexById,
	invite: indexByCreation,
	message: (message) => ({ parentId: message.conversationId, sortKey: message.sequenceNumber }),
	notification: indexByCreation,
	placement: (placement) => ({ parentId: placement.childId, ...indexByCreation(placement) }),
	placementRequest: (request) => ({ parentId: request.classId, ...indexByCreation(request) }),
	profile: indexById,
}

export function getEntityIndex<Type extends EntityType>(
	entity: EntityOfType<Type> & { type: Type },
): EntityIndex {
	const type: Type = entity.type
	return INDEXERS[type](entity)
}

export function isEntity(value: object): value is Entity {
	return (
		"id" in value && "type" in value && typeof value.type === "string" && value.type in INDEXERS
	)
}

/** Returns the entities in a response body, which may be one itself or contain several. */
export function extractEntities(body: unknown): Entity[] {
	if (typeof body !== "object" || body === null) return []
	return isEntity(body) ? [body] : Object.values(body).flatMap(extractEntities)
}
