import { openScreen } from "./support/app"
import { createEvent, selectEventAction } from "./support/events"
import { expect, test } from "./support/fixtures"
import { createTwoFamilies } from "./support/users"

test("a co-organizer reminds a family of the deadline, and then cancels", async ({ openApp }) => {
	const { kari, per } = await createTwoFamilies()
	const [kariPage, perPage] = await Promise.all([openApp(kari), openApp(per)])
	await openScreen(kariPage, "EventEditor")
	await kariPage.getByLabel("Tittel").fill("Skidag")
	await kariPage.getByRole("switch", { name: "Hele dagen" }).click()
	await kariPage.getByRole("switch", { name: "Svarfrist" }).click()
	await kariPage.getByRole("button", { name: "Medarrangører" }).click()
	await kariPage.getByRole("checkbox", { name: "Per Olsen" }).click()
	await kariPage.getByRole("button", { name: "Inviter 2 familier" }).click()

	await openScreen(perPage, "EventList")
	await perPage.getByRole("button", { name: /Skidag.*hele dagen.*0 kommer.*Svar i dag/ }).click()
	await perPage.getByRole("button", { name: "Minn på dem som ikke har svart" }).click()
	await perPage.getByRole("alertdialog").getByRole("button", { name: "Send" }).click()
	await expect(kariPage.getByText("Påminnelsen er sendt")).toBeVisible()

	await selectEventAction(perPage, "Avlys arrangementet")
	await perPage
		.getByRole("alertdialog")
		.getByRole("button", { name: "Avlys arrangementet" })
		.click()
	await expect(kariPage.getByText("Arrangementet er avlyst.")).toBeVisible()
	await expect(kariPage.getByRole("radio", { name: "Ja, Nora kommer" })).toBeHidden()
})

test("an organizer's draft is merged with another's later edit", async ({ openApp }) => {
	const { kari, per, classId } = await createTwoFamilies()
	const { id: eventId } = await createEvent(kari, classId, { coOrganizerIds: [per.id] })
	const [kariPage, perPage] = await Promise.all([openApp(kari), openApp(per)])
	await openScreen(kariPage, "EventEditor", { eventId })
	await kariPage.getByLabel("Tittel").fill("Skidag")
	await kariPage.getByRole("button", { name: "Lukk" }).click()
	await openScreen(kariPage, "EventDetail", { eventId })

	await openScreen(perPage, "EventEditor", { eventId })
	await perPage.getByLabel("Tittel").fill("Skøytedag")
	await perPage.getByLabel("Sted").fill("Gymsalen")
	await perPage.getByRole("button", { name: "Lagre" }).click()
	await expect(kariPage.getByRole("heading", { name: "Skøytedag" })).toBeVisible()

	await openScreen(kariPage, "EventEditor", { eventId })
	await kariPage.getByRole("button", { name: "Lagre" }).click()
	await kariPage.getByRole("alertdialog").getByRole("button", { name: "Lagre" }).click()

	await expect(kariPage.getByRole("heading", { name: "Skidag" })).toBeVisible()
	await expect(kariPage.getByText("Gymsalen").filter({ visible: true })).toBeVisible()
})

test("an organizer adds a shift to a copy, and sees when it is filled", async ({ openApp }) => {
	const { kari, classId } = await createTwoFamilies()
	const { id: eventId } = await createEvent(kari, classId, {
		start: "2025-05-17T12:00:00+02:00",
		end: "2025-05-17T15:00:00+02:00",
		tasks: [{ title: "Kiosk", slots: 1 }],
	})
	const page = await openApp(kari)
	await openScreen(page, "EventDetail", { eventId })

	await selectEventAction(page, "Lag en kopi")
	await page.getByRole("switch", { name: "Vakt med klokkeslett" }).click()
	await page.getByLabel("Til, klokkeslett").fill("13:30")
	await page.getByRole("button", { name: "Inviter 2 familier" }).click()
	await expect(page.getByText("Mangler 1 person")).toContainText("Kiosk · 12.00–13.30")

	await page.getByRole("button", { name: "Ta oppgave: Kiosk · 12.00–13.30" }).click()
	await expect(page.getByText("Alle oppgavene er tatt")).toBeVisible()
})

test("an event reaches the phone's calendar, and a feed until it is revoked", async ({
	openApp,
	request,
}) => {
	const { kari, per, classId } = await createTwoFamilies()
	const { id: eventId } = await createEvent(per, classId)
	const page = await openApp(kari)
	const calendarEntries: unknown[] = []
	page.on("dialog", (dialog) => {
		calendarEntries.push(JSON.parse(dialog.message()))
		return dialog.accept()
	})
	await openScreen(page, "EventDetail", { eventId })

	await selectEventAction(page, "Legg i kalenderen på telefonen")
	await expect.poll(() => calendarEntries).toMatchObject([{ title: "Akedag", allDay: false }])

	await page.getByRole("button", { name: "Tilbake" }).click()
	await openScreen(page, "EventList")
	await page.getByRole("button", { name: "Abonner på kalenderen" }).click()
	await page.getByRole("button", { name: "Lag min private lenke" }).click()
	const url = await page.getByText("calendar.ics").innerText()
	expect(await (await request.get(url)).text()).toContain("SUMMARY:Akedag")

	await page.getByRole("button", { name: "Slå av lenken" }).click()
	await page.getByRole("alertdialog").getByRole("button", { name: "Slå av lenken" }).click()
	await expect(page.getByText("Ransel i familiekalenderen")).toBeVisible()
	expect((await request.get(url)).status()).toBe(401)
})
