import { randomUUID } from "node:crypto"
import { readFile } from "node:fs/promises"
import type { Page } from "@playwright/test"
import { countBy } from "es-toolkit"
import nb from "@/locales/nb.json"
import type { SchoolRecord } from "@/types/api"
import { goOffline, restartApp } from "./support/app"
import { fillChildForm, getButton, getVisibleText, selectSchoolAndGrade } from "./support/children"
import { getMessage, sendMessage } from "./support/conversations"
import { expect, test } from "./support/fixtures"
import { signUp } from "./support/signIn"
import { createSchool } from "./support/users"

/** Returns the name of a school in REGISTER_FILE if that is set, and otherwise of a new school. */
async function getSchoolName() {
	if (!process.env.REGISTER_FILE) return (await createSchool()).name
	const schools: SchoolRecord[] = JSON.parse(await readFile(process.env.REGISTER_FILE, "utf8"))
	const nameCounts = countBy(schools, ({ name }) => name)
	return schools.findLast(
		({ name, minGrade, maxGrade }) => minGrade === 1 && maxGrade === 7 && nameCounts[name] === 1,
	)!.name
}

async function submitChild(page: Page, firstName: string) {
	await getButton(page, "Neste").click()
	await fillChildForm(page, firstName)
	await getButton(page, "Legg til").click()
	await getButton(page, "Ferdig").click()
}

function openTab(page: Page, name: string) {
	return page.getByRole("tab", { name }).click()
}

async function expectInClassList(page: Page, childName: string, guardianName: string) {
	await getButton(page, "Klasseliste").click()
	await expect(getVisibleText(page, childName)).toBeVisible()
	await expect(getButton(page, guardianName)).toBeVisible()
	await getButton(page, "Tilbake").click()
}

async function openClassConversation(page: Page, className: string) {
	await openTab(page, "Meldinger")
	await getButton(page, new RegExp(`^3 ${className} `)).click()
}

test(
	"two new users join a class, answer an event and chat, and a restart offline shows all of it",
	{ tag: "@acceptance" },
	async ({ openApp }) => {
		test.slow()
		const schoolName = await getSchoolName()
		// A school from the register may have classes from an earlier run.
		const className = `A${randomUUID().slice(0, 4)}`
		const [kariPage, perPage] = await Promise.all([openApp(), openApp()])
		const attendees = kariPage.getByRole("group", { name: "1 kommer", exact: true })

		await test.step("Kari signs in and starts the class", async () => {
			await signUp(kariPage, "Kari Hansen")
			await selectSchoolAndGrade(kariPage, schoolName, 3)
			const nameField = kariPage.getByLabel("Klassens bokstav eller navn")
			await nameField.or(getButton(kariPage, "Klassen står ikke her")).click()
			await nameField.fill(className)
			await submitChild(kariPage, "Nora")
		})

		await test.step("Per signs in, and Kari approves his request", async () => {
			await signUp(perPage, "Per Olsen")
			await selectSchoolAndGrade(perPage, schoolName, 3)
			await perPage.getByRole("radio", { name: className }).click()
			await submitChild(perPage, "Jakob")
			await getButton(kariPage, /Ny familie vil inn/).click()
			await getButton(kariPage, "Godkjenn").click()
		})

		await test.step("they see each other", async () => {
			await expectInClassList(kariPage, "Jakob Olsen", "Per Olsen")
			await expectInClassList(perPage, "Nora Hansen", "Kari Hansen")
		})

		await test.step("Kari creates an event, and Per answers", async () => {
			await openTab(kariPage, "Kalender")
			await getButton(kariPage, "Nytt").click()
			await kariPage.getByLabel("Tittel").fill("Akedag")
			await kariPage.getByLabel("Start, dato").fill(`${new Date().getFullYear() + 1}-03-14`)
			await getButton(kariPage, "Inviter 2 familier").click()
			const invitation = perPage.getByRole("group", { name: "Akedag" })
			await invitation.getByText("Kommer", { exact: true }).click()
			await expect(attendees).toContainText("Jakob")
			await getButton(kariPage, "Tilbake").click()
		})

		await test.step("they chat", async () => {
			await openClassConversation(kariPage, className)
			await openClassConversation(perPage, className)
			await sendMessage(kariPage, "Velkommen!")
			await expect(getMessage(perPage, "Velkommen!")).toBeVisible()
			await sendMessage(perPage, "Takk, vi gleder oss")
			await expect(getMessage(kariPage, "Takk, vi gleder oss")).toBeVisible()
		})

		await test.step("Kari restarts the app while the API is unreachable", async () => {
			await goOffline(kariPage)
			await restartApp(kariPage)
			await expect(getVisibleText(kariPage, nb.sync.offlineMessage)).toBeVisible()
			await expectInClassList(kariPage, "Jakob Olsen", "Per Olsen")

			await getButton(kariPage, /^14\. mars .*Akedag/).click()
			await expect(attendees).toContainText("Jakob")
			await getButton(kariPage, "Tilbake").click()

			await openClassConversation(kariPage, className)
			await expect(getMessage(kariPage, "Velkommen!")).toBeVisible()
			await expect(getMessage(kariPage, "Takk, vi gleder oss")).toBeVisible()
		})
	},
)
