import { buildEngagement } from "@/test/factories/posts"
import { applyReaction } from "./reactions"

const engagement = buildEngagement({
	myReaction: "👍",
	reactions: [
		{ emoji: "👍", count: 1 },
		{ emoji: "🎉", count: 2 },
	],
})

test("a changed reaction moves the user's count", () => {
	expect(applyReaction(engagement, "🎉")).toMatchObject({
		myReaction: "🎉",
		reactions: [{ emoji: "🎉", count: 3 }],
	})
})

test("a new emoji is inserted in the server's order", () => {
	expect(applyReaction(engagement, "❤️").reactions).toEqual([
		{ emoji: "❤️", count: 1 },
		{ emoji: "🎉", count: 2 },
	])
})

test("null removes the user's reaction", () => {
	expect(applyReaction(engagement, null)).toMatchObject({
		myReaction: null,
		reactions: [{ emoji: "🎉", count: 2 }],
	})
})

test("a stored reaction is not counted twice", () => {
	expect(applyReaction(engagement, "👍")).toEqual(engagement)
})
