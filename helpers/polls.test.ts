import { buildPerson } from "@/test/factories/people"
import { buildPoll } from "@/test/factories/posts"
import { applyOwnChoice, applyVote, selectOption } from "./polls"

describe("selectOption", () => {
	test("replaces the choice in a single-choice poll", () => {
		expect(selectOption(buildPoll({ a: 1, b: 0 }, { myOptionIndexes: [0] }), 1)).toEqual([1])
	})

	test("toggles the option in a multiple-choice poll", () => {
		const poll = buildPoll({ a: 1, b: 0 }, { multi: true, myOptionIndexes: [0] })

		expect(selectOption(poll, 1)).toEqual([0, 1])
		expect(selectOption(poll, 0)).toEqual([])
	})
})

describe("applyVote", () => {
	test("counts a first vote", () => {
		expect(applyVote(buildPoll({ a: 2, b: 1 }), [1])).toEqual(
			buildPoll({ a: 2, b: 2 }, { myOptionIndexes: [1] }),
		)
	})

	test("moves a changed vote", () => {
		const poll = buildPoll({ a: 2, b: 1 }, { myOptionIndexes: [0] })

		expect(applyVote(poll, [1])).toEqual(buildPoll({ a: 1, b: 2 }, { myOptionIndexes: [1] }))
	})

	test("removes a withdrawn vote", () => {
		const poll = buildPoll({ a: 1, b: 1 }, { multi: true, myOptionIndexes: [0, 1], voterCount: 1 })

		expect(applyVote(poll, [])).toEqual(buildPoll({ a: 0, b: 0 }, { multi: true }))
	})

	test("does not count a stored vote twice", () => {
		const poll = buildPoll({ a: 2, b: 1 }, { myOptionIndexes: [0] })

		expect(applyVote(poll, [0])).toEqual(poll)
	})
})

describe("applyOwnChoice", () => {
	const [user, otherVoter] = [buildPerson(), buildPerson()]

	test("lists the user once and first under a chosen option", () => {
		expect(applyOwnChoice([otherVoter, user], user, true)).toEqual([user, otherVoter])
	})

	test("omits the user under any other option", () => {
		expect(applyOwnChoice([otherVoter, user], user, false)).toEqual([otherVoter])
	})
})
