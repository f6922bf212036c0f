import { getEntity, listEntities, listLatestPerParent } from "@/services/database/entities"
import type { EntityType } from "@/types/api"
import type { EntityOfType } from "@/types/entities"
import { useDatabaseQuery } from "./useDatabaseQuery"

/** Returns the entities in ascending order of their sort key, or undefined while reading. */
export function useEntities<Type extends EntityType>(
	type: Type,
	parentId?: string,
): EntityOfType<Type>[] | undefined {
	return useDatabaseQuery([type], ["entities", parentId], (reader) =>
		listEntities(reader, type, parentId),
	).data
}

/** Returns undefined while reading, and null if there is no `id` or no such entity. */
export function useEntity<Type extends EntityType>(
	type: Type,
	id: string | null | undefined,
): EntityOfType<Type> | null | undefined {
	const { data } = useDatabaseQuery([type], id ? ["entity", id] : null, async (reader) =>
		id ? getEntity(reader, type, id) : null,
	)
	return id ? data : null
}

/** Returns the entity with the highest sort key of each parent. */
export function useLatestPerParent<Type extends EntityType>(
	type: Type,
): EntityOfType<Type>[] | undefined {
	return useDatabaseQuery([type], ["latestPerParent"], (reader) =>
		listLatestPerParent(reader, type),
	).data
}
