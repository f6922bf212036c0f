import { goOffline, goOnline, openScreen, restartApp } from "./support/app"
import { createEvent } from "./support/events"
import { expect, test } from "./support/fixtures"
import { PHOTO_PATH, pickFiles } from "./support/photos"
import { createTwoFamilies } from "./support/users"

const EVENT_DATE = `${new Date().getFullYear() + 1}-03-14`

async function createEventWithFullTask() {
	const families = await createTwoFamilies()
	const event = await createEvent(families.kari, families.classId, {
		tasks: [{ title: "Ta med ved", slots: 1 }],
	})
	await families.per.api.PUT("/tasks/{task_id}/takers/me", {
		params: { path: { task_id: event.tasks[0]!.id } },
	})
	return { ...families, eventId: event.id }
}

test(
	"a task whose only slot is taken is disabled and shows Full",
	{ tag: "@acceptance" },
	async ({ openApp }) => {
		const { kari, eventId } = await createEventWithFullTask()
		const page = await openApp(kari)

		await openScreen(page, "EventDetail", { eventId })

		await expect(page.getByRole("button", { name: "Fullt" })).toBeDisabled()
		await expect(page.getByText("Per Olsen · 1 av 1")).toBeVisible()
	},
)

test("a task can be given back and taken again", async ({ openApp }) => {
	const { per, eventId } = await createEventWithFullTask()
	const page = await openApp(per)
	await openScreen(page, "EventDetail", { eventId })

	await page.getByRole("button", { name: "Gi tilbake" }).click()
	await expect(page.getByText("0 av 1")).toBeVisible()
	await page.getByRole("button", { name: "Ta oppgave" }).click()

	await expect(page.getByText("Per Olsen · 1 av 1")).toBeVisible()
})

test(
	"answering No lists the user under Not attending and updates the counts",
	{ tag: "@acceptance" },
	async ({ openApp }) => {
		const { kari, per, classId } = await createTwoFamilies()
		await createEvent(per, classId)
		const page = await openApp(kari)
		await openScreen(page, "EventList")
		await page.getByRole("button", { name: /Akedag.*0 kommer/ }).click()
		await expect(page.getByText("2 ikke svart")).toBeVisible()

		await page.getByRole("radio", { name: "Nei, Nora kommer ikke" }).click()

		const notAttending = page.getByRole("group", { name: "1 kommer ikke" })
		await notAttending.getByText("Du (Nora)").click()
		await expect(notAttending.getByText("Kari Hansen, for Nora")).toBeVisible()
		await expect(page.getByRole("group", { name: "1 ikke svart" })).toContainText("Jakob")
	},
)

test("an offline RSVP is pending, and appears on another user's open screen after reconnecting", async ({
	openApp,
}) => {
	const { kari, per, classId } = await createTwoFamilies()
	const { id: eventId } = await createEvent(per, classId)
	const [kariPage, perPage] = await Promise.all([openApp(kari), openApp(per)])
	await openScreen(kariPage, "EventDetail", { eventId })
	await openScreen(perPage, "EventDetail", { eventId })
	await goOffline(kariPage)

	await kariPage.getByRole("radio", { name: "Ja, Nora kommer" }).click()
	await kariPage.getByRole("radio", { name: "Nei, Nora kommer ikke" }).click()
	await expect(kariPage.getByRole("group", { name: "1 kommer ikke" })).toContainText("Du (Nora)")
	await expect(kariPage.getByText("Venter på å bli sendt")).toBeVisible()
	await expect(perPage.getByText("2 ikke svart")).toBeVisible()
	await goOnline(kariPage)

	await expect(perPage.getByRole("group", { name: "1 kommer ikke" })).toContainText("Kari (Nora)")
	await expect(kariPage.getByText("Venter på å bli sendt")).toBeHidden()
})

test("an event created in the editor reaches the class", async ({ openApp }) => {
	const { kari, per } = await createTwoFamilies()
	const page = await openApp(kari)
	await openScreen(page, "EventList")
	await page.getByRole("button", { name: "Nytt", exact: true }).click()

	await page.getByLabel("Tittel").fill("Skitur <b>{{count}}</b>")
	await page.getByLabel("Start, dato").fill(EVENT_DATE)
	await page.getByLabel("Start, klokkeslett").fill("11:00")
	await page.getByLabel("Sted").fill("Sognsvann")
	await page.getByRole("switch", { name: "Søsken er velkomne" }).click()
	await page.getByRole("button", { name: "Legg til oppgave" }).click()
	await page.getByRole("textbox", { name: "Oppgave 1" }).fill("Koke kakao")
	await page.getByRole("button", { name: "Personer til oppgave 1: flere" }).click()
	await page.getByRole("button", { name: "Inviter 2 familier" }).click()
	await expect(page.getByText("2 ikke svart")).toBeVisible()

	const inviteePage = await openApp(per)
	await openScreen(inviteePage, "EventList")
	await inviteePage.getByRole("button", { name: "Sognsvann" }).click()
	await expect(inviteePage.getByRole("heading", { name: "Skitur <b>{{count}}</b>" })).toBeVisible()
	await expect(inviteePage.getByText(/14\. mars \d+ kl\. 11\.00–13\.00/)).toBeVisible()
	await expect(inviteePage.getByText("Søsken er velkomne")).toBeVisible()
	await expect(inviteePage.getByText("0 av 2")).toBeVisible()
})

test("an end before the start gets an error at once, and the form is kept", async ({ openApp }) => {
	const page = await openApp((await createTwoFamilies()).kari)
	await openScreen(page, "EventEditor")
	await page.getByLabel("Sted").fill("Sognsvann")

	await page.getByLabel("Slutt, klokkeslett").fill("10:00")
	await expect(page.getByText("Slutt må være etter start.")).toBeVisible()
	await page.getByRole("button", { name: "Inviter 2 familier" }).click()

	await expect(page.getByText("Se over feltene")).toBeVisible()
	await expect(page.getByLabel("Sted")).toHaveValue("Sognsvann")
})

test("editing an event keeps its takers", async ({ openApp }) => {
	const { kari, eventId } = await createEventWithFullTask()
	const page = await openApp(kari)
	await openScreen(page, "EventDetail", { eventId })
	await page.getByRole("button", { name: "Flere valg" }).click()
	await page.getByRole("button", { name: "Rediger" }).click()

	await page.getByLabel("Tittel").fill("Skidag")
	await page.getByRole("button", { name: "Personer til oppgave 1: flere" }).click()
	await page.getByRole("button", { name: "Lagre" }).click()

	await expect(page.getByRole("heading", { name: "Skidag" })).toBeVisible()
	await expect(page.getByText("Per Olsen · 1 av 2")).toBeVisible()
})

test("a draft written offline survives a restart, and is cleared once it is sent", async ({
	openApp,
}) => {
	const page = await openApp((await createTwoFamilies()).kari)
	await openScreen(page, "EventEditor")
	await page.getByLabel("Tittel").fill("Skitur")
	await page.getByRole("button", { name: "Legg til oppgave" }).click()
	await page.getByRole("textbox", { name: "Oppgave 1" }).fill("Koke kakao")
	await goOffline(page)
	await expect(page.getByText("Utkastet er lagret.")).toBeVisible()

	await restartApp(page)
	await openScreen(page, "EventEditor")
	await expect(page.getByLabel("Tittel")).toHaveValue("Skitur")
	await goOnline(page)
	await page.getByRole("button", { name: "Inviter 2 familier" }).click()

	await expect(page.getByRole("button", { name: "Ta oppgave: Koke kakao" })).toBeVisible()
	await openScreen(page, "EventEditor")
	await expect(page.getByLabel("Tittel")).toHaveValue("")
})

test("a deleted event is replaced by an explanation on an invitee's open screen", async ({
	openApp,
}) => {
	const { kari, per, eventId } = await createEventWithFullTask()
	const [authorPage, inviteePage] = await Promise.all([openApp(kari), openApp(per)])
	await openScreen(inviteePage, "EventDetail", { eventId })
	await openScreen(authorPage, "EventDetail", { eventId })

	await authorPage.getByRole("button", { name: "Flere valg" }).click()
	await authorPage.getByRole("button", { name: "Slett" }).click()
	await authorPage.getByRole("alertdialog").getByRole("button", { name: "Slett" }).click()

	await expect(inviteePage.getByText("Arrangementet er borte")).toBeVisible()
})

test("an invitee shares a photo and removes it again", async ({ openApp }) => {
	const { per, eventId } = await createEventWithFullTask()
	const page = await openApp(per)
	await openScreen(page, "EventDetail", { eventId })
	const shareButton = page.getByRole("button", { name: "Del 1 bilde" })
	const removeButton = page.getByLabel("Fjern bilde 1")

	await pickFiles(page, PHOTO_PATH)
	await shareButton.click()
	await expect(shareButton).toBeHidden()
	await removeButton.click()
	await page.getByRole("alertdialog").getByRole("button", { name: "Fjern" }).click()

	await expect(removeButton).toHaveCount(0)
})
