import { randomUUID } from "node:crypto"
import { goOffline, openScreen } from "@/test/e2e/support/app"
import {
	fillChildForm,
	generatePhoneNumber,
	getButton,
	selectGrade,
	selectSchoolAndGrade,
} from "@/test/e2e/support/children"
import { test } from "@/test/e2e/support/fixtures"
import { captureWithText } from "@/test/e2e/support/screenshots"
import { addChild, createUser, getUser, postDevRoute } from "@/test/e2e/support/users"

async function createNamedClass(name: string, kind = "school") {
	const { id: schoolId } = await postDevRoute<{ id: string }>("schools", { name, kind })
	return { schoolId, grade: 3, className: kind === "school" ? "A" : "Marihøna" }
}

/** Unlike `createUser`, this leaves no random suffix in the verified name. */
async function createNamedUser(name: string) {
	const user = await getUser(name)
	await user.api.PATCH("/me", { body: { shareLevel: "class" } })
	return user
}

test("add child", async ({ openApp }) => {
	const page = await openApp(await createUser("Tone Bakke"))
	await openScreen(page, "Children")
	await captureWithText(page, "children/list-empty", "Ingen barn ennå")

	await openScreen(page, "AddChild", { isOnboarding: true })
	await captureWithText(page, "children/add-school", "Hopp over")
	await page.getByRole("searchbox").fill("xyz")
	await captureWithText(page, "children/add-school-empty", "Ingen treff")
	await page.getByRole("searchbox").fill("solbakken")
	await captureWithText(page, "children/add-school-results", "Solbakken skole")
	await selectSchoolAndGrade(page, "Solbakken skole", 3)
	await getButton(page, "Klassen står ikke her").click()
	await getButton(page, "Neste").click()
	await captureWithText(page, "children/add-class-missing", "Velg en klasse")
	await page.getByRole("radio", { name: "3A" }).click()
	await captureWithText(page, "children/add-class", "Klassen står ikke her")

	await getButton(page, "Neste").click()
	await getButton(page, "Legg til").click()
	await captureWithText(page, "children/add-child-errors", "Velg fødselsdato.")
	await fillChildForm(page, "Selma")
	await page.getByRole("switch").click()
	await captureWithText(page, "children/add-child-hidden", "ser de navnet ditt")
	await getButton(page, "Slik blir du invitert").click()
	await captureWithText(page, "children/invites-empty", "Ingen invitasjon ennå")
	await getButton(page, "Tilbake").click()
	await goOffline(page)
	await captureWithText(page, "children/add-child-offline", "Dette krever nett")
})

test("school year question", async ({ openApp }) => {
	const page = await openApp(await createUser("Tone Bakke"))
	await page.clock.setSystemTime(`${new Date().getFullYear()}-05-10T12:00`)

	await openScreen(page, "AddChild")
	await selectSchoolAndGrade(page, "Solbakken skole", 3)
	await getButton(page, "Vis alle trinn").click()
	await captureWithText(page, "children/add-class-year", "Klassen står ikke her")
})

test("kindergarten department", async ({ openApp }) => {
	const page = await openApp(await createUser("Tone Bakke"))
	// Outside April to July, the app does not ask for the school year.
	await page.clock.setSystemTime(`${new Date().getFullYear()}-01-10T12:00`)

	await openScreen(page, "AddChild")
	await page.getByRole("searchbox").fill("Tusse barnehage")
	await getButton(page, /Tusse barnehage.*Oslo/).click()
	await captureWithText(page, "children/add-department", "Blåbær")
})

test("result and invite", async ({ openApp }) => {
	const kari = await createUser("Kari Hansen")
	await addChild(kari, "Nora Hansen", await createNamedClass("Bekkelia skole"))
	const page = await openApp(await createNamedUser("Tone Bakke"))
	await openScreen(page, "AddChild")
	await selectSchoolAndGrade(page, "Bekkelia skole", 3)
	await page.getByRole("radio", { name: "3A" }).click()
	await getButton(page, "Neste").click()
	await fillChildForm(page, "Selma")
	await getButton(page, "Legg til").click()
	await captureWithText(page, "children/result-pending", "Du får beskjed")

	const kariPage = await openApp(kari)
	await getButton(kariPage, /Ny familie/).click()
	await getButton(kariPage, "Godkjenn").click()
	await captureWithText(page, "children/result-active", "Selma er med i 3A")
	await openScreen(kariPage, "Children")
	await captureWithText(kariPage, "children/list-approvals", "Familier du har godkjent")

	await getButton(page, "Inviter en foresatt").click()
	await page.getByLabel("Mobilnummeret til den du inviterer").fill("912 34 567")
	await captureWithText(page, "children/invite-phone", "kan se og endre alt")
	await getButton(page, "Inviter").click()
	await captureWithText(page, "children/invite-code", "Invitasjonen er klar")
	await getButton(page, "Ferdig").click()
	await openScreen(page, "Children")
	await getButton(page, /Selma Bakke/).click()
	await captureWithText(page, "children/detail-invited", "Engangskode")
})

test("the demo family", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await getButton(page, /Ny familie/).click()
	await captureWithText(page, "children/request", "Godkjenn bare hvis")
	await getButton(page, "Lukk").click()

	await openScreen(page, "Children")
	await captureWithText(page, "children/list", "Emma Solheim")
	await getButton(page, /Emma Solheim/).click()
	await captureWithText(page, "children/detail", "Henrik Solheim")
	await getButton(page, "Rediger barn").click()
	await captureWithText(page, "children/edit", "Fornavn")
	await getButton(page, "Lukk").click()
	await getButton(page, "Inviter en foresatt").click()
	await page.getByRole("tab", { name: "Fra klasselisten" }).click()
	await page.getByRole("radio", { name: "Anna Nowak" }).click()
	await captureWithText(page, "children/invite-list", "Inviter Anna Nowak")
	await getButton(page, "Lukk").click()
	await getButton(page, "Bytt klasse").click()
	await selectGrade(page, 3)
	await captureWithText(page, "children/change-class", "Klassen står ikke her")
	await getButton(page, "Tilbake").click()
	await getButton(page, "Fjern meg som foresatt").click()
	await captureWithText(page, "children/remove-self", "Du mister tilgangen")
})

test("attention items", async ({ openApp }) => {
	const phone = generatePhoneNumber()
	const [tone, kari] = await Promise.all([
		createUser("Tone Bakke", { phone }),
		createNamedUser("Kari Lunde"),
	])
	const schoolClass = await createNamedClass("Furulia skole")
	const department = await createNamedClass("Furulia barnehage", "kindergarten")
	await addChild(tone, "Selma Bakke", schoolClass)
	await addChild(tone, "Aksel Bakke", department)
	for (const { schoolId } of [schoolClass, department]) await postDevRoute("rollover", { schoolId })
	const page = await openApp(tone)
	await captureWithText(page, "children/attention-school-year", "Hvor begynner Aksel nå?")

	const otherClass = await createNamedClass("Granlia skole")
	await addChild(tone, "Vilde Bakke", otherClass)
	const nora = await addChild(kari, "Nora Hansen", otherClass)
	await addChild(kari, "Emil Hansen", otherClass)
	await tone.api.POST("/placements/{placement_id}/reject", {
		params: { path: { placement_id: nora.placementId } },
	})
	await captureWithText(
		await openApp(kari),
		"children/attention-requests",
		"Nora ble ikke godkjent",
	)

	await kari.api.POST("/children/{child_id}/invites", {
		params: { path: { child_id: nora.childId } },
		body: { clientId: randomUUID(), phone },
	})
	await openScreen(page, "AddChild", { isOnboarding: true })
	await captureWithText(page, "children/invite-received", "Engangskode")
})

test("a child that is no longer the user's", async ({ openApp }) => {
	const page = await openApp(await createUser("Tone Bakke"))
	await openScreen(page, "ChildDetail", { childId: randomUUID() })
	await captureWithText(page, "children/detail-missing", "Barnet er ikke her lenger")
})
