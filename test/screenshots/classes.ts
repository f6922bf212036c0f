import { openScreen } from "@/test/e2e/support/app"
import { expect, test } from "@/test/e2e/support/fixtures"
import { captureState, captureWithText } from "@/test/e2e/support/screenshots"
import { addChild, createTwoFamilies, createUser, getUser } from "@/test/e2e/support/users"

test("class list and guardian", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "ClassList")
	await expect(page.getByText("har bursdag")).toBeVisible()
	await captureState(page, "classes/list")

	await page.getByRole("button", { name: "Bursdager" }).click()
	await expect(page.getByRole("heading", { name: "Bursdager" })).toBeInViewport()
	await captureState(page, "classes/birthdays")
	await page.getByRole("button", { name: "Lukk" }).click()
	await expect(page.getByRole("heading", { name: "Bursdager" })).toBeHidden()

	await page.getByRole("searchbox").fill("Marte")
	await page.getByRole("button", { name: "Marte Haugen" }).click()
	await expect(page.getByRole("button", { name: "Ring" })).toBeInViewport()
	await captureState(page, "classes/guardian")

	await page.getByRole("button", { name: "Flere valg" }).click()
	await expect(page.getByRole("button", { name: "Blokker" })).toBeInViewport()
	await captureState(page, "classes/guardian-menu")
})

test("past and locked classes", async ({ openApp }) => {
	const { per, jakob } = await createTwoFamilies()
	const { schoolClass } = await createTwoFamilies()
	await per.api.POST("/placements/{placement_id}/leave", {
		params: { path: { placement_id: jakob.placementId } },
	})
	await addChild(per, "Ida Olsen", schoolClass)
	const page = await openApp(per)
	await openScreen(page, "ClassList")
	await expect(page.getByRole("button", { name: "Se forespørselen" })).toBeVisible()
	await captureState(page, "classes/locked")

	await page.getByRole("button", { name: "3A · Test" }).click()
	const pastClass = page.getByRole("radio", { name: "Tidligere klasse" })
	await expect(pastClass).toBeInViewport()
	await captureState(page, "classes/switcher")

	await pastClass.click()
	await expect(page.getByText("Nora Hansen")).toBeVisible()
	await captureState(page, "classes/past")
})

test("unverified class with a hidden duplicate", async ({ openApp }) => {
	const { schoolClass, kari } = await createTwoFamilies()
	await addChild(await createUser("Ola Berg"), "Mia Berg", { ...schoolClass, approver: kari })
	const founder = await createUser("Anne-Margrethe Kristiansen-Abrahamsen-Østgårdsrud-Vestli")
	const user = await createUser("Jon Vestli")
	const newClass = { ...schoolClass, className: "B" }
	await addChild(founder, "Ida Vestli", newClass)
	await addChild(user, "Ida Vestli", { ...newClass, approver: founder, hidden: true })
	const page = await openApp(user)

	await openScreen(page, "ClassList")

	await expect(page.getByText("står to ganger")).toBeVisible()
	await captureState(page, "classes/duplicate")
})

test("a class list without contact details or matches", async ({ openApp }) => {
	const { kari, per } = await createTwoFamilies()
	await kari.api.PATCH("/me", { body: { shareLevel: "hidden" } })
	const page = await openApp(per)
	await openScreen(page, "ClassList", { query: "Vilde" })
	await captureWithText(page, "classes/no-matches", "Ingen treff i denne klassen")

	await page.getByRole("searchbox").fill("Kari")
	await page.getByRole("button", { name: "Kari Hansen" }).click()
	await expect(page.getByText("deler ikke kontaktinformasjon")).toBeInViewport()
	await captureState(page, "classes/guardian-not-shared")
})

test("search", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "Search")
	await expect(page.getByText("Hva leter du etter?")).toBeVisible()
	await captureState(page, "search/prompt")

	await page.getByRole("searchbox").fill("li")
	await expect(page.getByRole("button", { name: "Li Wang" })).toBeVisible()
	await captureState(page, "search/results")

	await page.getByRole("searchbox").fill("Vilde")
	await expect(page.getByText("Ingen treff")).toBeVisible()
	await captureState(page, "search/empty")
})
