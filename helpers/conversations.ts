import { i18n } from "@/lib/i18n"
import type { ClassEntity, ConversationEntity, Person } from "@/types/api"
import { formatNames, getFirstName, getFullName, sortByName } from "./names"

const MAX_NAMES_IN_TITLE = 3

/** A conversation with what identifies it to the user. */
export interface TitledConversation extends ConversationEntity {
	title: string
	schoolClass: ClassEntity | undefined
	/** The other person in a direct conversation. */
	peer: Person | undefined
}

export function findDirectConversation(
	conversations: ConversationEntity[],
	peerId: string,
): ConversationEntity | undefined {
	return conversations.find(
		({ kind, members }) => kind === "direct" && members.some(({ id }) => id === peerId),
	)
}

/** "3A Solbakken skole" or "Blåbær" */
function formatClassTitle({ label, grade, schoolName }: ClassEntity): string {
	return grade === null ? label : `${label} ${schoolName}`
}

/** "Anna og Ola" or "Anna, Kari og 4 til" */
function formatGroupTitle(otherMembers: Person[]): string {
	const names = sortByName(otherMembers, getFirstName).map(getFirstName)
	if (names.length > MAX_NAMES_IN_TITLE) {
		const count = names.splice(MAX_NAMES_IN_TITLE - 1).length
		names.push(i18n.t("conversations.otherCount", { count }))
	}
	return formatNames(names) || i18n.t("conversations.onlyYou")
}

export function addTitle(
	conversation: ConversationEntity,
	classes: ClassEntity[],
	userId: string,
): TitledConversation {
	const schoolClass = classes.find(({ id }) => id === conversation.classId)
	const otherMembers = conversation.members.filter(({ id }) => id !== userId)
	const peer = conversation.kind === "direct" ? otherMembers[0] : undefined
	const details = { ...conversation, schoolClass, peer }

	if (schoolClass) return { ...details, title: formatClassTitle(schoolClass) }
	if (peer) return { ...details, title: getFullName(peer) }
	return { ...details, title: conversation.name ?? formatGroupTitle(otherMembers) }
}
