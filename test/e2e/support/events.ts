import { randomUUID } from "node:crypto"
import type { Page } from "@playwright/test"
import type { EventInput } from "@/types/api"
import { getData, type TestUser } from "./users"

const HOUR_MS = 3_600_000

/** Creates a two-hour event that starts in three days. */
export function createEvent(
	author: TestUser,
	classId: string,
	overrides: Partial<EventInput> = {},
) {
	const start = (Math.floor(Date.now() / HOUR_MS) + 72) * HOUR_MS
	const body: EventInput = {
		clientId: randomUUID(),
		title: "Akedag",
		start: new Date(start).toISOString(),
		end: new Date(start + 2 * HOUR_MS).toISOString(),
		audience: { classIds: [classId] },
		...overrides,
	}
	return getData(author.api.POST("/events", { body }))
}

export async function selectEventAction(page: Page, name: string) {
	await page.getByRole("button", { name: "Flere valg" }).click()
	await page.getByRole("button", { name }).click()
}
