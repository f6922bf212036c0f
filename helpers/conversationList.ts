import { groupBy, orderBy, sortBy } from "es-toolkit"
import type { TitledConversation } from "./conversations"
import type { DescribeGuardian } from "./guardianDescription"
import { matchesRecipient } from "./recipients"
import { matchesSearch } from "./search"
import type { ThreadMessage } from "./thread"

export interface ConversationSummary extends TitledConversation {
	lastMessage: ThreadMessage | undefined
	unreadCount: number
}

type Section = "classes" | "others" | "pastClasses"

export interface ConversationListRow {
	conversation: ConversationSummary
	section: Section
	isFirst: boolean
	isLast: boolean
}

function getSection({ kind, isReadOnly }: ConversationSummary): Section {
	// A read-only group is a friend group of a past class.
	if (isReadOnly && kind !== "direct") return "pastClasses"
	return kind === "class" ? "classes" : "others"
}

function sortByActivity(conversations: ConversationSummary[]): ConversationSummary[] {
	return orderBy(
		conversations,
		[({ lastMessage, createdAt }) => Date.parse(lastMessage?.sentAt ?? createdAt)],
		["desc"],
	)
}

/** Lists current classes in the order of `classIds`, then other conversations, then past classes. */
export function buildConversationRows(
	conversations: ConversationSummary[],
	classIds: string[],
): ConversationListRow[] {
	const { classes = [], others = [], pastClasses = [] } = groupBy(conversations, getSection)
	const sections = [
		sortBy(classes, [({ classId }) => classIds.findIndex((id) => id === classId)]),
		sortByActivity(others),
		sortByActivity(pastClasses),
	]
	return sections.flatMap((items) =>
		items.map((conversation, index) => ({
			conversation,
			section: getSection(conversation),
			isFirst: index === 0,
			isLast: index === items.length - 1,
		})),
	)
}

/** Matches the title or, outside a class, the name of a member or of a member's child. */
export function matchesConversation(
	{ title, kind, members }: TitledConversation,
	query: string,
	describeGuardian: DescribeGuardian,
): boolean {
	if (matchesSearch(title, query)) return true
	return (
		kind !== "class" &&
		members.some((member) => matchesRecipient({ ...member, ...describeGuardian(member.id) }, query))
	)
}
