import type { Page } from "@playwright/test"
import { API_URL } from "@/test/e2e/support/addresses"
import { openScreen } from "@/test/e2e/support/app"
import { getButton, getVisibleText } from "@/test/e2e/support/children"
import { test } from "@/test/e2e/support/fixtures"
import { captureState } from "@/test/e2e/support/screenshots"
import { createUser, getData, getUser } from "@/test/e2e/support/users"

async function captureInviteState(page: Page, name: string, expectedText: string) {
	await getVisibleText(page, expectedText).first().waitFor()
	await captureState(page, `class-invite/${name}`)
}

async function fetchDemoInvite() {
	const { entities } = await getData((await getUser("Ingrid Solheim")).api.GET("/sync"))
	return entities.flatMap((entity) => (entity.type === "class" && entity.invite) || [])[0]!
}

test("the inviter", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "ClassList")
	await getButton(page, "Inviter klassen").click()
	await captureInviteState(page, "invite", "Skann med kameraet")
	await openScreen(page, "JoinClass", { code: (await fetchDemoInvite()).code })
	await captureInviteState(page, "already-member", "Emma er allerede med i 3A")
})

test("a class with several requests and no invite", async ({ openApp }) => {
	const page = await openApp(await getUser("Line Foss"))
	await captureInviteState(page, "requests-home", "2 familier venter")
	await getButton(page, /2 familier venter/).click()
	await captureInviteState(page, "requests", "Oksana Melnyk")
	await openScreen(page, "ClassList")
	await getButton(page, "Inviter klassen").click()
	await captureInviteState(page, "invite-empty", "Lag invitasjon")
	await openScreen(page, "JoinClass", { code: (await fetchDemoInvite()).code })
	await captureInviteState(page, "choose-child", "Hvilket barn gjelder det?")
})

test("the invitee", async ({ openApp }) => {
	const invite = await fetchDemoInvite()
	const page = await openApp(await createUser("Tone Bakke"))
	const codeField = page.getByLabel("Skriv inn koden du har fått")
	await getButton(page, "Jeg har en invitasjonskode").click()
	await codeField.fill("abcd efgh")
	await getButton(page, "Neste").click()
	await captureInviteState(page, "code-error", "Koden stemmer ikke")
	await codeField.fill(invite.code.toLowerCase())
	await getButton(page, "Neste").click()
	await captureInviteState(page, "add-child", "3A · Solbakken skole")

	await page.goto(invite.url)
	await captureInviteState(page, "page", "Bli med i 3A")
	await page.goto(`${API_URL}/join`)
	await captureInviteState(page, "page-invalid", "gjelder ikke lenger")
})
