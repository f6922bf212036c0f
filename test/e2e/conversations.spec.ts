import type { Page } from "@playwright/test"
import type { Write } from "@/types/writes"
import { API_URL } from "./support/addresses"
import { goOffline, goOnline, openScreen, restartApp } from "./support/app"
import { getVisibleText } from "./support/children"
import {
	buildNumberedTexts,
	fetchMessageTexts,
	getComposer,
	getMessage,
	openConversation,
	openMessageMenu,
	postMessage,
	postMessages,
	scrollThreadToTop,
	sendMessage,
	startConversation,
} from "./support/conversations"
import { expect, test } from "./support/fixtures"
import { addChild, createClass, createTwoFamilies, createUser } from "./support/users"

const DRAIN_OPTIONS = { timeout: 180_000 }
const CLASS_TITLE = /^3A Test/

const getPendingMark = (page: Page) => getMessage(page, "Venter på å bli sendt")
const getMessagesTab = (page: Page) => page.getByRole("tab", { name: /Meldinger/ })
const pressButton = (page: Page, name: string) =>
	page.getByRole("button", { name, exact: true }).click()

async function createDirectConversation() {
	const { kari, per } = await createTwoFamilies()
	return { kari, per, conversationId: await startConversation(kari, [per]) }
}

test(
	"a message sent offline is pending until it is delivered",
	{ tag: "@acceptance" },
	async ({ openApp }) => {
		const { kari, per } = await createTwoFamilies()
		const [kariPage, perPage] = await Promise.all([openApp(kari), openApp(per)])
		await openConversation(kariPage, CLASS_TITLE)
		await openConversation(perPage, CLASS_TITLE)

		await goOffline(kariPage)
		await sendMessage(kariPage, "Vi tar med votten")
		await expect(getPendingMark(kariPage)).toBeVisible()
		await goOnline(kariPage)

		await expect(getMessage(perPage, "Vi tar med votten")).toBeVisible()
		await expect(getPendingMark(kariPage)).toBeHidden()
		await expect(getMessage(kariPage, "Vi tar med votten")).toHaveCount(1)
	},
)

test(
	"the class conversation stops listing a family that leaves",
	{ tag: "@acceptance" },
	async ({ openApp }) => {
		const { kari, per, jakob } = await createTwoFamilies()
		const [kariPage, perPage] = await Promise.all([openApp(kari), openApp(per)])
		await openConversation(perPage, CLASS_TITLE)
		await openConversation(kariPage, CLASS_TITLE)
		await pressButton(kariPage, "Om samtalen")
		const memberRow = kariPage.getByText("Per Olsen").filter({ visible: true })
		await expect(memberRow).toBeVisible()

		await per.api.POST("/placements/{placement_id}/leave", {
			params: { path: { placement_id: jakob.placementId } },
		})

		await expect(memberRow).toBeHidden()
		await expect(kariPage.getByText("Kari Hansen (deg)")).toBeVisible()
		await expect(perPage.getByText(/Dette er en tidligere klasse/)).toBeVisible()
		await expect(getComposer(perPage)).toBeHidden()
	},
)

test("two guardians chat in real time", async ({ openApp }) => {
	const { kari, per } = await createTwoFamilies()
	const [kariPage, perPage] = await Promise.all([openApp(kari), openApp(per)])

	await openScreen(kariPage, "ConversationList")
	await pressButton(kariPage, "Ny samtale")
	await kariPage.getByRole("checkbox", { name: /Per Olsen/ }).click()
	await pressButton(kariPage, "Start samtale")
	await sendMessage(kariPage, "Kan Jakob bli med hjem?")
	await openConversation(perPage, /^Kari Hansen.*Kan Jakob bli med hjem.*1 ulest/)
	await sendMessage(perPage, "Ja, gjerne!")

	await expect(getMessage(perPage, "Nye meldinger")).toBeVisible()
	await expect(getMessage(kariPage, "Ja, gjerne!")).toBeVisible()
	await expect(getMessage(kariPage, "Nye meldinger")).toBeHidden()
})

test("a deleted message disappears for the other person", async ({ openApp }) => {
	const { kari, per, conversationId } = await createDirectConversation()
	await postMessage(kari, conversationId, "Feil samtale")
	const [kariPage, perPage] = await Promise.all([openApp(kari), openApp(per)])
	await openConversation(kariPage, /^Per Olsen/)
	await openConversation(perPage, /^Kari Hansen/)

	await openMessageMenu(kariPage, "Feil samtale")
	await pressButton(kariPage, "Slett melding")
	await pressButton(kariPage, "Slett")

	await expect(getMessage(perPage, "Meldingen er slettet")).toBeVisible()
	await expect(perPage.getByText("Feil samtale")).toHaveCount(0)
})

test("a group across schools is created, renamed, added to and left", async ({ openApp }) => {
	const { kari, per, schoolClass } = await createTwoFamilies()
	const [anna, ola, otherClass] = await Promise.all([
		createUser("Anna Nowak"),
		createUser("Ola Berg"),
		createClass(),
	])
	await addChild(kari, "Emil Hansen", otherClass)
	await addChild(anna, "Kacper Nowak", { ...otherClass, approver: kari })
	await addChild(ola, "Sofie Berg", { ...schoolClass, approver: per })
	const [page, olaPage] = await Promise.all([openApp(kari), openApp(ola)])

	await openScreen(page, "ConversationList")
	await pressButton(page, "Ny samtale")
	await page.getByRole("checkbox", { name: /Per Olsen/ }).click()
	await page.getByRole("checkbox", { name: /Anna Nowak/ }).click()
	await page.getByRole("textbox", { name: /Navn på gruppen/ }).fill("Dugnad")
	await pressButton(page, "Opprett gruppe (2)")
	await sendMessage(page, "Før Ola")

	await pressButton(page, "Om samtalen")
	await pressButton(page, "Endre navn")
	await page.getByRole("textbox", { name: "Navn på gruppen" }).fill("Vårdugnad")
	await pressButton(page, "Lagre")

	await pressButton(page, "Legg til deltakere")
	await page.getByRole("checkbox", { name: /Ola Berg/ }).click()
	await pressButton(page, "Legg til")
	await expect(page.getByRole("button", { name: /^Ola Berg/ })).toBeVisible()
	await openConversation(olaPage, /^Vårdugnad.*Ingen meldinger ennå/)
	await expect(olaPage.getByText("4 deltakere")).toBeVisible()

	await pressButton(page, "Forlat gruppen")
	await pressButton(page, "Forlat")
	await expect(olaPage.getByText("3 deltakere")).toBeVisible()
	await expect(page.getByRole("heading", { name: "Klassene dine" })).toBeVisible()
	await expect(page.getByText("Vårdugnad")).toHaveCount(0)
})

test("reading on a second device clears the unread count on both", async ({ openApp }) => {
	const { kari, per, conversationId } = await createDirectConversation()
	const [firstDevice, secondDevice] = await Promise.all([openApp(per), openApp(per)])
	await postMessages(kari, conversationId, buildNumberedTexts(3))
	await expect(getMessagesTab(firstDevice)).toHaveAccessibleName("Meldinger, 3 nye")
	await expect(getMessagesTab(secondDevice)).toHaveAccessibleName("Meldinger, 3 nye")

	await openConversation(secondDevice, /^Kari Hansen/)
	await pressButton(secondDevice, "Tilbake")

	await expect(getMessagesTab(firstDevice)).toHaveAccessibleName("Meldinger")
	await expect(getMessagesTab(secondDevice)).toHaveAccessibleName("Meldinger")
})

test("the thread follows new messages unless the user has scrolled up", async ({ openApp }) => {
	const { kari, per, conversationId } = await createDirectConversation()
	await postMessages(kari, conversationId, buildNumberedTexts(40))
	const page = await openApp(per)
	await openConversation(page, /^Kari Hansen/)
	await expect(getMessage(page, "Melding 40")).toBeInViewport()

	await postMessages(kari, conversationId, ["A", "B", "C", "D", "E", "F"])
	await expect(getMessage(page, "F")).toBeInViewport()

	await scrollThreadToTop(page)
	await expect(page.getByRole("button", { name: "Gå til siste melding" })).toBeVisible()
	await postMessage(kari, conversationId, "Siste")
	await expect(page.getByRole("button", { name: "Gå til siste melding, 1 ny" })).toBeVisible()
	await expect(getMessage(page, "Melding 1")).toBeInViewport()

	await sendMessage(page, "Svar")
	await expect(getMessage(page, "Svar")).toBeInViewport()
})

test("scrolling up loads older messages and keeps the position", async ({ openApp }) => {
	const { kari, per, conversationId } = await createDirectConversation()
	await postMessages(kari, conversationId, buildNumberedTexts(90))
	const page = await openApp(per)
	await openConversation(page, /^Kari Hansen.*90 uleste/)
	await expect(getMessage(page, "Melding 90")).toBeInViewport()

	await scrollThreadToTop(page)
	await expect(getMessage(page, "Melding 40")).toBeAttached()
	await expect(getMessage(page, "Melding 42")).toBeInViewport()

	await pressButton(page, "Gå til siste melding")
	await expect(getMessage(page, "Melding 90")).toBeInViewport()
})

test("200 queued messages arrive once and in order across a restart and an outage", async ({
	openApp,
}) => {
	test.slow()
	const { kari, per, conversationId } = await createDirectConversation()
	const texts = buildNumberedTexts(200)
	const page = await openApp(kari)
	await openConversation(page, /^Per Olsen/)
	await goOffline(page)
	const writes = texts
		.slice(0, -1)
		.map((text): Write => ({ kind: "message", conversationId, text }))
	await page.evaluate((writes) => globalThis.testControls?.storeWrites(writes), writes)
	await sendMessage(page, "Melding 200")
	await restartApp(page)

	// The server stores message 100, and is unreachable again before its response arrives.
	await page.route(
		`${API_URL}/conversations/*/messages`,
		async (route) => {
			const response = await route.fetch()
			const isLast = route.request().postDataJSON().text === "Melding 100"
			await (isLast ? route.abort() : route.fulfill({ response }))
		},
		{ times: 100 },
	)
	await expect
		.poll(() => fetchMessageTexts(kari, conversationId), DRAIN_OPTIONS)
		.toEqual(texts.slice(0, 100))
	await restartApp(page)
	await expect(getVisibleText(page, "Du er frakoblet.")).toBeVisible()
	await goOnline(page)

	await expect.poll(() => fetchMessageTexts(per, conversationId), DRAIN_OPTIONS).toEqual(texts)
	await openConversation(page, /^Per Olsen/)
	await expect(getMessage(page, "Melding 200")).toBeInViewport()
	await expect(getPendingMark(page)).toBeHidden()
})
