import { i18n } from "@/lib/i18n"
import { buildAudience } from "@/test/factories/posts"
import {
	buildAnnouncementSchema,
	buildNewAnnouncementValues,
	toAnnouncementUpdate,
	type AnnouncementFormValues,
} from "./announcementForm"
import { toAudienceSelection } from "./audience"

const audience = toAudienceSelection(buildAudience())
const photos = [{ id: "photo", width: 4, height: 3 }]

function buildOptions(...texts: string[]) {
	return texts.map((text) => ({ text }))
}

function parseValues(overrides: Partial<AnnouncementFormValues>) {
	return buildAnnouncementSchema(i18n.t).safeParse({
		...buildNewAnnouncementValues(audience),
		text: "Hvor?",
		...overrides,
	})
}

test.each<[string, Partial<AnnouncementFormValues>, string]>([
	["blank text", { text: " \n" }, "text"],
	["text over the limit", { text: "a".repeat(10_001) }, "text"],
	["an empty audience", { audience: { ...audience, classIds: [] } }, "audience"],
	["a poll without a question", { text: "", photos, pollOptions: buildOptions("a", "b") }, "text"],
	["a poll with one option", { pollOptions: buildOptions("a", " ") }, "pollOptions.1.text"],
	["a repeated option", { pollOptions: buildOptions("Ål", "b", " ål ") }, "pollOptions.2.text"],
	[
		"an option over the limit",
		{ pollOptions: buildOptions("a".repeat(201), "b") },
		"pollOptions.0.text",
	],
])("%s is an error on its own field", (_description, overrides, expectedPath) => {
	expect(parseValues(overrides).error?.issues.map(({ path }) => path.join("."))).toEqual([
		expectedPath,
	])
})

test("a photo needs no text", () => {
	expect(parseValues({ text: "", photos }).success).toBe(true)
})

test("poll options are trimmed, and blank ones are omitted", () => {
	const { data } = parseValues({ pollOptions: buildOptions(" Ute ", "", "Inne") })

	expect(toAnnouncementUpdate(data!).poll).toEqual({ options: ["Ute", "Inne"], multi: false })
})

test("a removed collection is neither validated nor sent", () => {
	const { data } = parseValues({ collection: { amount: "mye", vippsNumber: "" } })

	expect(toAnnouncementUpdate(data!).collection).toBeNull()
})
