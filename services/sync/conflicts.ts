import type { EntityReference } from "@/types/api"

const getKey = ({ type, id }: EntityReference): string => `${type}:${id}`

/** What was stored while one request was in flight, and may thus be newer than its response. */
class ConcurrentChanges {
	readonly keys = new Set<string>()
	hasReset = false

	includesAny(references: EntityReference[]): boolean {
		return references.some((reference) => this.hasReset || this.keys.has(getKey(reference)))
	}
}

/** Entities carry no version, so two overlapping responses for one entity cannot be ordered. */
export class ConflictTracker {
	private readonly openRequests = new Set<ConcurrentChanges>()

	async trackRequest<Result>(
		request: (changes: ConcurrentChanges) => Promise<Result>,
	): Promise<Result> {
		const changes = new ConcurrentChanges()
		this.openRequests.add(changes)
		try {
			return await request(changes)
		} finally {
			this.openRequests.delete(changes)
		}
	}

	recordChanges(references: EntityReference[], isReset = false): void {
		for (const changes of this.openRequests) {
			changes.hasReset ||= isReset
			for (const reference of references) changes.keys.add(getKey(reference))
		}
	}
}
