import { compact, difference, orderBy } from "es-toolkit"
import { useMemo } from "react"
import { listUpcomingEvents } from "@/helpers/events"
import { buildSearchIndex, filterSearchIndex, type SearchEntry } from "@/helpers/searchIndex"
import type { AnnouncementEntity, EventEntity, MessageEntity } from "@/types/api"
import { useBlockedUserIds } from "./useBlockedUserIds"
import { useEntities } from "./useEntities"

type Content = EventEntity | AnnouncementEntity | MessageEntity

export type ContentResult = SearchEntry<Content>

export type ContentResults = Record<Content["type"], ContentResult[]>

function joinTexts(...texts: (string | null)[]): string {
	return compact(texts).join(" · ")
}

function indexEvents(events: EventEntity[]): ContentResult[] {
	const upcomingEvents = listUpcomingEvents(events)
	return buildSearchIndex(
		[...upcomingEvents, ...difference(events, upcomingEvents).reverse()],
		({ title, place, description }) => joinTexts(title, place, description),
	)
}

function indexAnnouncements(announcements: AnnouncementEntity[]): ContentResult[] {
	return buildSearchIndex(announcements, ({ text, poll }) =>
		joinTexts(text, ...(poll?.options ?? []).map((option) => option.text)),
	).reverse()
}

function indexMessages(
	messages: MessageEntity[],
	blockedIds: ReadonlySet<string>,
): ContentResult[] {
	const unblockedMessages = messages.filter(({ sender }) => !blockedIds.has(sender.id))
	return buildSearchIndex(orderBy(unblockedMessages, ["sentAt"], ["desc"]), ({ text }) => text)
}

/** Searches the stored events, announcements and messages. Returns undefined while reading. */
export function useContentSearch(query: string): ContentResults | undefined {
	const events = useEntities("event")
	const announcements = useEntities("announcement")
	const messages = useEntities("message")
	const blockedIds = useBlockedUserIds()

	const eventIndex = useMemo(() => events && indexEvents(events), [events])
	const announcementIndex = useMemo(
		() => announcements && indexAnnouncements(announcements),
		[announcements],
	)
	const messageIndex = useMemo(
		() => messages && indexMessages(messages, blockedIds),
		[messages, blockedIds],
	)

	return useMemo(() => {
		if (!eventIndex || !announcementIndex || !messageIndex) return undefined
		return {
			event: filterSearchIndex(eventIndex, query),
			announcement: filterSearchIndex(announcementIndex, query),
			message: filterSearchIndex(messageIndex, query),
		}
	}, [eventIndex, announcementIndex, messageIndex, query])
}
