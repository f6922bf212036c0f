import { buildConversation, buildMessage, buildMessages } from "@/test/factories/conversations"
import { buildPerson } from "@/test/factories/people"
import type { MessageEntity } from "@/types/api"
import type { PendingWrite } from "@/types/writes"
import { buildThreadRows, getLastContiguousRun, mergeMessages } from "./thread"

const user = buildPerson()
const kari = buildPerson()
const getIsoTime = (time: string, day = 10) => new Date(`2027-01-${day}T${time}`).toISOString()

function buildWrite(clientId: string, isFailed = false): PendingWrite<"message"> {
	const createdAt = getIsoTime("12:00")
	return { kind: "message", conversationId: "1", text: clientId, clientId, createdAt, isFailed }
}

function buildRows(
	messages: Partial<MessageEntity>[],
	{ readPosition = messages.length, writes = [] as PendingWrite<"message">[] } = {},
) {
	const entities = messages.map((overrides, index) =>
		buildMessage({
			sequenceNumber: index + 1,
			sender: kari,
			sentAt: getIsoTime("12:00"),
			...overrides,
		}),
	)
	const snapshot = { readPosition, timestamp: Date.parse(getIsoTime("13:00")) }
	return buildThreadRows(mergeMessages(entities, writes, user), snapshot)
}

describe("grouping", () => {
	test("a change of sender starts a group", () => {
		const rows = buildRows([{}, {}, { sender: user }, {}])

		expect(rows.map((row) => row.isGroupStart)).toEqual([true, false, true, true])
		expect(rows.map((row) => row.isGroupEnd)).toEqual([false, true, true, true])
	})

	test("more than five minutes between messages starts a group", () => {
		const rows = buildRows([{}, { sentAt: getIsoTime("12:05") }, { sentAt: getIsoTime("12:11") }])

		expect(rows.map((row) => row.isGroupStart)).toEqual([true, false, true])
	})

	test("midnight starts a day and a group", () => {
		const times = [getIsoTime("23:58"), getIsoTime("23:59"), getIsoTime("00:01", 11)]

		const rows = buildRows(times.map((sentAt) => ({ sentAt })))

		expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true])
		expect(rows.map((row) => row.isGroupStart)).toEqual([true, false, true])
	})

	test("queued messages form their own group, and each failed one another", () => {
		const writes = [buildWrite("a", true), buildWrite("b"), buildWrite("c")]

		const rows = buildRows([{ sender: user }], { writes })

		expect(rows.map((row) => row.isGroupEnd)).toEqual([true, true, false, true])
	})
})

describe("the unread marker", () => {
	test("skips read, own and deleted messages", () => {
		const rows = buildRows([{}, { sender: user }, { isDeleted: true }, {}, {}], { readPosition: 1 })

		expect(rows.map((row) => row.isFirstUnread)).toEqual([false, false, false, true, false])
	})

	test("is not shown until the first unread message is loaded", () => {
		const rows = buildRows([{ sequenceNumber: 3 }], { readPosition: 1 })

		expect(rows.map((row) => row.isFirstUnread)).toEqual([false])
	})

	test("is not shown for a message sent after the conversation was opened", () => {
		const rows = buildRows([{}, { sentAt: getIsoTime("13:01") }], { readPosition: 1 })

		expect(rows.map((row) => row.isFirstUnread)).toEqual([false, false])
	})
})

test("a queued message that is stored already is shown once, as delivered", () => {
	const stored = buildMessage({ sender: user, clientId: "a" })

	const messages = mergeMessages([stored], [buildWrite("a"), buildWrite("b")], user)

	expect(messages.map((message) => message.pendingWrite?.clientId)).toEqual([undefined, "b"])
})

test("messages before a gap in the sequence numbers are left out", () => {
	const messages = buildMessages(buildConversation(), [3, 7, 8, 51, 52])

	expect(getLastContiguousRun(messages)).toEqual(messages.slice(3))
})
