import { buildChild } from "@/test/factories/people"
import { getDistinctName, listRepeatedPairs, moveChild, swapChildren } from "./friendGroups"

const GROUPS = [["emma", "sofie"], ["leo"]]

test("a moved child hosts last in its new group", () => {
	expect(moveChild(GROUPS, "emma", 1)).toEqual([["sofie"], ["leo", "emma"]])
})

test("swapping between groups keeps the sizes", () => {
	expect(swapChildren(GROUPS, "emma", "leo")).toEqual([["leo", "sofie"], ["emma"]])
})

test("swapping within a group changes the host order", () => {
	expect(swapChildren(GROUPS, "emma", "sofie")).toEqual([["sofie", "emma"], ["leo"]])
})

test("swapping with an unassigned child replaces the member", () => {
	expect(swapChildren(GROUPS, "ida", "leo")).toEqual([["emma", "sofie"], ["ida"]])
})

test("a pair from several earlier groups is listed once", () => {
	const earlierGroups = [...GROUPS, ["sofie", "emma", "ida"]]

	expect(listRepeatedPairs(["emma", "leo", "sofie"], earlierGroups)).toEqual([["emma", "sofie"]])
})

test("only children who share a first name get their last name", () => {
	const children = [
		buildChild({ firstName: "Emma", lastName: "Lie" }),
		buildChild({ firstName: "Emma", lastName: "Moen" }),
		buildChild({ firstName: "Leo", lastName: "Moen" }),
	]

	const names = children.map((child) => getDistinctName(child, children))

	expect(names).toEqual(["Emma Lie", "Emma Moen", "Leo"])
})
