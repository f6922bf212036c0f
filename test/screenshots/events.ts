import { randomUUID } from "node:crypto"
import type { Locator, Page } from "@playwright/test"
import { goOffline, openScreen, restartApp } from "@/test/e2e/support/app"
import { createEvent, selectEventAction } from "@/test/e2e/support/events"
import { expect, test } from "@/test/e2e/support/fixtures"
import { PHOTO_PATH, pickFiles } from "@/test/e2e/support/photos"
import { captureState } from "@/test/e2e/support/screenshots"
import {
	addChild,
	createClass,
	createTwoFamilies,
	createUser,
	getData,
	getUser,
} from "@/test/e2e/support/users"

async function captureWhenVisible(locator: Locator, name: string) {
	await expect(locator).toBeVisible()
	await captureState(locator.page(), `events/${name}`)
}

async function openEventByPlace(page: Page, place: string) {
	await openScreen(page, "EventList")
	await page.getByRole("button", { name: `· ${place}` }).click()
}

test("event list", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "EventList")
	await captureWhenVisible(page.getByText("19 kommer"), "list")

	await page.getByRole("button", { name: "Tidligere" }).click()
	await captureWhenVisible(page.getByText("Spillkveld for 3A"), "list-past")
})

test("event detail", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openEventByPlace(page, "Solbakkjordet")
	await captureWhenVisible(page.getByText("3 kommer ikke"), "detail")

	await page.getByRole("heading", { name: "Bilder" }).scrollIntoViewIfNeeded()
	await captureWhenVisible(page.getByText("Fullt"), "detail-tasks")

	await goOffline(page)
	await page.getByRole("radio", { name: "Nei, Emma kommer ikke" }).click()
	await page.getByText("4 kommer ikke").click()
	await captureWhenVisible(page.getByText("Venter på å bli sendt"), "detail-offline")
})

test("school event", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openEventByPlace(page, "Gymsalen")
	await page.getByRole("button", { name: "1 kommer ikke" }).click()
	await captureWhenVisible(page.getByText(", for "), "detail-school")
})

test("event editor", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "EventEditor")
	await captureWhenVisible(page.getByText(/Inviter \d+ familier/), "editor")

	await page.getByLabel("Slutt, klokkeslett").fill("10:00")
	await page.getByLabel("Tittel").fill("Skitur for 3A")
	await captureWhenVisible(page.getByText("Slutt må være etter start."), "editor-error")

	await page.getByRole("button", { name: "Legg til oppgave" }).click()
	await page.getByRole("textbox", { name: "Oppgave 1" }).fill("Koke kakao")
	await page.getByRole("button", { name: "Legg til oppgave" }).click()
	await captureWhenVisible(page.getByRole("textbox", { name: "Oppgave 2" }), "editor-tasks")

	await goOffline(page)
	await restartApp(page)
	await openScreen(page, "EventEditor")
	await captureWhenVisible(page.getByText("Utkastet er lagret."), "editor-offline-draft")
})

test("empty, read-only and deleted states", async ({ openApp }) => {
	const { kari, per, nora, classId } = await createTwoFamilies()
	const page = await openApp(kari)
	await openScreen(page, "EventList")
	await captureWhenVisible(page.getByText("Ingenting i kalenderen"), "list-empty")
	await page.getByRole("button", { name: "Mine oppgaver" }).click()
	await captureWhenVisible(page.getByText("Du har ingen oppgaver"), "list-no-tasks")

	const event = await createEvent(per, classId, {
		title: "Sommeravslutning med natursti, grilling og fotballturnering for hele familien",
		tasks: [{ title: "Ta med grill", slots: 2 }],
	})
	await kari.api.POST("/placements/{placement_id}/leave", {
		params: { path: { placement_id: nora.placementId } },
	})
	await openScreen(page, "EventDetail", { eventId: event.id })
	await captureWhenVisible(page.getByText("du kan bare lese"), "detail-read-only")

	await per.api.DELETE("/events/{event_id}", { params: { path: { event_id: event.id } } })
	await captureWhenVisible(page.getByText("Arrangementet er borte"), "detail-deleted")
})

test("event photos", async ({ openApp }) => {
	const { kari, per, classId } = await createTwoFamilies()
	const event = await createEvent(per, classId)
	const page = await openApp(kari)
	await openScreen(page, "EventDetail", { eventId: event.id })
	const shareButton = page.getByRole("button", { name: "Del 1 bilde" })

	await pickFiles(page, PHOTO_PATH)
	await shareButton.click()
	await expect(shareButton).toBeHidden()
	await pickFiles(page, PHOTO_PATH)
	await shareButton.scrollIntoViewIfNeeded()
	await captureWhenVisible(shareButton, "detail-photos")
})

test("sibling-only event", async ({ openApp }) => {
	const { kari, per, classId } = await createTwoFamilies()
	const phone = "+4741122334"
	const siblingGuardian = await createUser("Henrik Dahl", { phone })
	const sibling = await addChild(kari, "Jonas Dahl", await createClass())
	const invite = await getData(
		kari.api.POST("/children/{child_id}/invites", {
			params: { path: { child_id: sibling.childId } },
			body: { clientId: randomUUID(), phone },
		}),
	)
	await siblingGuardian.api.POST("/invites/{invite_id}/accept", {
		params: { path: { invite_id: invite.id } },
		body: { code: invite.sent!.code! },
	})
	const event = await createEvent(per, classId, {
		includeSiblings: true,
		tasks: [{ title: "Ta med ved", slots: 2 }],
	})

	const page = await openApp(siblingGuardian)
	await openScreen(page, "EventDetail", { eventId: event.id })
	await captureWhenVisible(page.getByText("invitert som søsken"), "detail-sibling-only")
})

test("organizing an event with shifts", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openEventByPlace(page, "Aulaen")
	await captureWhenVisible(page.getByText("Minn på dem som ikke har svart"), "detail-organizer")

	await page.getByRole("button", { name: "Ta oppgave: Rydde" }).scrollIntoViewIfNeeded()
	await captureWhenVisible(page.getByText("Mangler 4 personer"), "detail-shifts")

	await selectEventAction(page, "Rediger")
	const coOrganizerButton = page.getByRole("button", { name: "Medarrangører" })
	await coOrganizerButton.scrollIntoViewIfNeeded()
	await captureWhenVisible(coOrganizerButton, "editor-options")

	await coOrganizerButton.click()
	await captureWhenVisible(page.getByRole("checkbox", { name: "Anna Nowak" }), "co-organizers")
})

test("cancelled event", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openEventByPlace(page, "Kunstisbanen")
	await captureWhenVisible(page.getByText("Arrangementet er avlyst."), "detail-cancelled")
})

test("calendar feed", async ({ openApp }) => {
	const page = await openApp((await createTwoFamilies()).kari)
	await openScreen(page, "CalendarFeed")
	await captureWhenVisible(page.getByText("Ransel i familiekalenderen"), "feed-off")

	await page.getByRole("button", { name: "Lag min private lenke" }).click()
	await expect(page.getByRole("button", { name: "Slå av lenken" })).toBeEnabled()
	await captureWhenVisible(page.getByText("Din private lenke"), "feed-on")
})

test("menu and delete confirmation", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openEventByPlace(page, "Aulaen")

	await page.getByRole("button", { name: "Flere valg" }).click()
	await captureWhenVisible(page.getByText("Lag en kopi"), "menu")
	await page.getByRole("button", { name: "Slett" }).click()
	await captureWhenVisible(page.getByRole("alertdialog"), "delete-confirmation")
})

test("hidden twins", async ({ openApp }) => {
	const { per, schoolClass, classId } = await createTwoFamilies()
	const siri = await createUser("Siri Lund")
	await addChild(siri, "Ida Lund", { ...schoolClass, hidden: true, approver: per })
	await addChild(siri, "Leo Lund", { ...schoolClass, hidden: true })
	const event = await createEvent(per, classId, { tasks: [{ title: "Ta med ved", slots: 2 }] })
	const page = await openApp(siri)
	await openScreen(page, "EventDetail", { eventId: event.id })

	await page.getByRole("radio", { name: "Ja, Ida kommer" }).click()
	await captureWhenVisible(page.getByText("Du (Ida)"), "detail-hidden-twins")
	await page.getByRole("button", { name: "Ta oppgave" }).click()
	await captureWhenVisible(page.getByText("Navnet ditt blir synlig"), "name-disclosure")
})
