import { API_URL } from "@/test/e2e/support/addresses"
import { goOffline, openScreen } from "@/test/e2e/support/app"
import { getButton } from "@/test/e2e/support/children"
import { test } from "@/test/e2e/support/fixtures"
import { captureState, captureWithText } from "@/test/e2e/support/screenshots"
import { createUser, getUser } from "@/test/e2e/support/users"

const SYNC_PATTERN = `${API_URL}/sync*`

test("offline banner", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))

	await goOffline(page)

	await captureWithText(page, "sync/offline", "Du er frakoblet.")
})

test("first load", async ({ openApp }) => {
	const [page, { token }] = await Promise.all([openApp(), getUser("Ingrid Solheim")])
	await page.route(SYNC_PATTERN, () => {})

	await page.evaluate((token) => globalThis.testControls?.signInWithToken(token), token)

	await captureWithText(page, "sync/first-load", "Hei, Ingrid")
	await openScreen(page, "ClassList")
	await captureWithText(page, "sync/first-load-class-list", "Klasseliste")
})

test("failed first load", async ({ openApp }) => {
	const [page, { token }] = await Promise.all([openApp(), getUser("Ingrid Solheim")])
	await page.route(SYNC_PATTERN, (route) => route.fulfill({ status: 500 }))

	await page.evaluate((token) => globalThis.testControls?.signInWithToken(token), token)

	await captureWithText(page, "sync/first-load-error", "Prøv igjen")
})

test("slow server", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await page.route(SYNC_PATTERN, () => {})

	await page.evaluate(() => void globalThis.testControls?.waitForSync())

	await page.getByRole("progressbar").first().waitFor()
	await captureState(page, "sync/slow")
})

test("failed write", async ({ openApp }) => {
	const page = await openApp(await createUser("Kari Hansen"))
	await page.route(`${API_URL}/me`, (route) => route.fulfill({ status: 500 }))
	await openScreen(page, "More")

	await getButton(page, /Språk/).click()
	await page.getByRole("radio", { name: "Norsk nynorsk" }).click()

	await page.getByRole("alert").first().waitFor({ timeout: 60_000 })
	await captureState(page, "sync/failed-write")
})
