import type { EntityType, SyncPage } from "./api"

export type Entity = SyncPage["entities"][number]

export type EntityOfType<Type extends EntityType> = Extract<Entity, { type: Type }>
