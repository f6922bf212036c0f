import type { ApiResult } from "./unwrap"

/**
 * After a lost response, a `creation` that repeats its `clientId` returns the entity that the first
 * request stored. `updateEntity` then applies the changes made since.
 */
export async function updateIfOutdated<Data extends { id: string }>(
	creation: Promise<ApiResult<Data>>,
	isOutdated: (storedEntity: Data) => boolean,
	updateEntity: (id: string) => Promise<ApiResult<Data>>,
): Promise<ApiResult<Data>> {
	const result = await creation
	return result.data && isOutdated(result.data) ? updateEntity(result.data.id) : result
}
