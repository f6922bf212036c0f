import { API_URL } from "@/test/e2e/support/addresses"
import { openScreen } from "@/test/e2e/support/app"
import { getButton } from "@/test/e2e/support/children"
import { test } from "@/test/e2e/support/fixtures"
import { captureWithText } from "@/test/e2e/support/screenshots"
import { createUser, getData, getUser } from "@/test/e2e/support/users"

async function fetchDemoInvite() {
	const { entities } = await getData((await getUser("Ingrid Solheim")).api.GET("/sync"))
	return entities.flatMap((entity) => (entity.type === "class" && entity.invite) || [])[0]!
}

test("the inviter", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "ClassList")
	await getButton(page, "Inviter klassen").click()
	await captureWithText(page, "class-invite/invite", "Skann med kameraet")
	await openScreen(page, "JoinClass", { code: (await fetchDemoInvite()).code })
	await captureWithText(page, "class-invite/already-member", "Emma er allerede med i 3A")
})

test("a class with several requests and no invite", async ({ openApp }) => {
	const page = await openApp(await getUser("Line Foss"))
	await captureWithText(page, "class-invite/requests-home", "2 familier venter")
	await getButton(page, /2 familier venter/).click()
	await captureWithText(page, "class-invite/requests", "Oksana Melnyk")
	await openScreen(page, "ClassList")
	await getButton(page, "Inviter klassen").click()
	await captureWithText(page, "class-invite/invite-empty", "Lag invitasjon")
	await openScreen(page, "JoinClass", { code: (await fetchDemoInvite()).code })
	await captureWithText(page, "class-invite/choose-child", "Hvilket barn gjelder det?")
})

test("the invitee", async ({ openApp }) => {
	const invite = await fetchDemoInvite()
	const page = await openApp(await createUser("Tone Bakke"))
	await openScreen(page, "PlacementRequests")
	await captureWithText(page, "class-invite/requests-empty", "Ingen venter")
	await getButton(page, "Tilbake").click()
	const codeField = page.getByLabel("Skriv inn koden du har fått")
	await getButton(page, "Jeg har en invitasjonskode").click()
	await codeField.fill("abcd efgh")
	await getButton(page, "Neste").click()
	await captureWithText(page, "class-invite/code-error", "Koden stemmer ikke")
	await codeField.fill(invite.code.toLowerCase())
	await getButton(page, "Neste").click()
	await captureWithText(page, "class-invite/add-child", "3A · Solbakken skole")

	await page.goto(invite.url)
	await captureWithText(page, "class-invite/page", "Bli med i 3A")
	await page.goto(`${API_URL}/join`)
	await captureWithText(page, "class-invite/page-invalid", "gjelder ikke lenger")
})
