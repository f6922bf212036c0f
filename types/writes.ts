import type { PhotoReference, ProfileEntity, ReactionEmoji, RsvpInput } from "./api"

export type Write =
	| { kind: "message"; conversationId: string; text: string; photo?: PhotoReference }
	| { kind: "read"; conversationId: string; sequenceNumber: number }
	| { kind: "notificationRead"; ids: string[] }
	| { kind: "rsvp"; eventId: string; childId: string; answer: RsvpInput["answer"] }
	| { kind: "comment"; postId: string; text: string; photo?: PhotoReference }
	| { kind: "vote"; announcementId: string; optionIndexes: number[] }
	| { kind: "payment"; announcementId: string; vippsNumber: string | null }
	| { kind: "announcementRead"; ids: string[] }
	| { kind: "reaction"; postId: string; emoji: ReactionEmoji | null }
	| {
			kind: "preferences"
			changes: Partial<Pick<ProfileEntity, "theme" | "locale" | "notifPrefs">>
	  }

export type WriteKind = Write["kind"]

export type PendingWrite<Kind extends WriteKind = WriteKind> = Extract<Write, { kind: Kind }> & {
	clientId: string
	createdAt: string
	/** True after five answers with status 500. The queue skips it until the user retries. */
	isFailed: boolean
}
