import { range } from "es-toolkit"
import { dayjs } from "@/lib/dayjs"
import { buildEvent } from "@/test/factories/events"
import { buildAnnouncement } from "@/test/factories/posts"
import { createTestDatabase } from "@/test/support/database"
import type { AnnouncementEntity } from "@/types/api"
import { listAnnouncementPerAudience, listCurrentEvents, listRecentAnnouncements } from "./posts"

const addHours = (hourCount: number) => dayjs().add(hourCount, "hour").toISOString()

/** Stores announcements "0" (oldest) to "4", and returns the texts of the recent two. */
async function listRecentTexts(overridesByIndex: Record<number, Partial<AnnouncementEntity>>) {
	const database = await createTestDatabase(
		range(5).map((index) =>
			buildAnnouncement({
				text: String(index),
				createdAt: addHours(index - 5),
				...overridesByIndex[index],
			}),
		),
	)
	const announcements = await database.read((reader) => listRecentAnnouncements(reader, 2))
	return announcements.map(({ text }) => text)
}

test("an event is current until it ends", async () => {
	const endedEvent = buildEvent({ start: addHours(-2), end: addHours(-1) })
	const ongoingEvent = buildEvent({ start: addHours(-48), end: addHours(1) })
	const database = await createTestDatabase([endedEvent, ongoingEvent])

	expect(await database.read(listCurrentEvents)).toEqual([ongoingEvent])
})

test("the recent announcements include an older pinned one", async () => {
	expect(await listRecentTexts({ 0: { isPinned: true } })).toEqual(["0", "3", "4"])
})

test("a read-only announcement does not count towards the recent ones", async () => {
	expect(await listRecentTexts({ 4: { isReadOnly: true } })).toEqual(["2", "3", "4"])
})

test("one announcement represents all to the same audience", async () => {
	const { audience } = buildAnnouncement()
	const database = await createTestDatabase(range(2).map(() => buildAnnouncement({ audience })))

	expect(await database.read(listAnnouncementPerAudience)).toMatchObject([{ audience }])
})
