import type { EntityType, SyncPage } from "@/types/api"
import type { Entity, EntityOfType } from "@/types/entities"
import { getData, type TestUser } from "./users"

export type EntityFinder = <Type extends EntityType>(
	type: Type,
	predicate?: (entity: EntityOfType<Type>) => boolean,
) => EntityOfType<Type>

/** Downloads the snapshot of `user`, and returns a lookup that throws when nothing matches. */
export async function createEntityFinder(user: TestUser): Promise<EntityFinder> {
	const entities: Entity[] = []
	let page: SyncPage | undefined
	do {
		page = await getData(user.api.GET("/sync", { params: { query: { since: page?.cursor } } }))
		entities.push(...page.entities)
	} while (page.hasMore)

	return (type, predicate = () => true) => {
		const match = entities
			.filter((entity): entity is EntityOfType<typeof type> => entity.type === type)
			.find(predicate)
		if (!match) throw new Error(`No entity of type ${type} matches ${predicate}.`)
		return match
	}
}
