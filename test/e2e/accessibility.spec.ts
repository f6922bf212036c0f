import AxeBuilder from "@axe-core/playwright"
import type { Page } from "@playwright/test"
import { openScreen } from "./support/app"
import { createEntityFinder } from "./support/demoData"
import { expect, test } from "./support/fixtures"
import {
	buildStackCases,
	DEMO_LOGINS,
	ONBOARDING_CASES,
	TAB_CASES,
	type ScreenCase,
} from "./support/screenCases"
import { getUser } from "./support/users"

async function auditScreen(page: Page, name: string, { expectedText }: ScreenCase) {
	await expect
		.soft(page.getByText(expectedText).filter({ visible: true }).first(), name)
		.toBeVisible()
	await expect(page.getByRole("progressbar", { name: "Laster" }), name).toHaveCount(0)

	// The default mode opens a second page for each run, which only matters with iframes.
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.options({ resultTypes: ["violations"] })
		.analyze()
	const findings = violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
	expect.soft(findings, name).toEqual([])
}

for (const login of DEMO_LOGINS) {
	test(`axe finds nothing serious on the screens of ${login}`, async ({ openApp }) => {
		test.slow()
		const [page, findEntity] = await Promise.all([
			getUser(login).then(openApp),
			getUser(DEMO_LOGINS[0]).then(createEntityFinder),
		])
		const screenCases = Object.entries<ScreenCase>({
			...buildStackCases(findEntity),
			...TAB_CASES,
		}).filter(([, screenCase]) => (screenCase.login ?? DEMO_LOGINS[0]) === login)

		for (const [index, [name, screenCase]] of screenCases.entries()) {
			await page.emulateMedia({ colorScheme: index < screenCases.length / 2 ? "light" : "dark" })
			await page.evaluate(({ name, params }) => globalThis.testControls?.openScreen(name, params), {
				name,
				params: screenCase.params,
			})
			await auditScreen(page, name, screenCase)
			await page.evaluate(() => globalThis.testControls?.closeScreens())
		}
	})
}

test("axe finds nothing serious in the sheets and dialogs", async ({ openApp }) => {
	const user = await getUser(DEMO_LOGINS[0])
	const [page, findEntity] = await Promise.all([openApp(user), createEntityFinder(user)])
	const eventId = findEntity("event", ({ title }) => title === "Loppemarked").id
	const overlayCases = [
		{ buttonNames: ["Ingen påminnelse"], expectedText: "Velg tidspunkt" },
		{ buttonNames: ["Reager"], expectedText: "Velg en reaksjon" },
		{ buttonNames: ["Legg ved bilde"], expectedText: "Ta et bilde" },
		{ buttonNames: ["Medarrangør"], expectedText: "Foresatt til" },
		{ buttonNames: ["Flere valg"], expectedText: "Lag en kopi" },
		{ buttonNames: ["Flere valg", "Slett"], expectedText: "blir borte for alle" },
	]
	await openScreen(page, "EventDetail", { eventId })

	for (const { buttonNames, expectedText } of overlayCases) {
		for (const name of buttonNames) await page.getByRole("button", { name }).click()
		await expect(page.getByRole("dialog").getByText(expectedText)).toBeInViewport()
		await auditScreen(page, expectedText, { expectedText })
		await page.keyboard.press("Escape")
		await expect(page.getByRole("dialog")).toBeHidden()
	}
})

test("axe finds nothing serious on the onboarding screens", async ({ openApp }) => {
	const [page, { token }] = await Promise.all([openApp(), getUser("Ulla Uferdig")])
	await auditScreen(page, "SignIn", ONBOARDING_CASES.SignIn)

	await page.evaluate((token) => globalThis.testControls?.signInWithToken(token), token)

	await auditScreen(page, "ProfileSetup", ONBOARDING_CASES.ProfileSetup)
})
