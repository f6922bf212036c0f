import { goOffline } from "@/test/e2e/support/app"
import { expect, test } from "@/test/e2e/support/fixtures"
import { captureState } from "@/test/e2e/support/screenshots"
import { getUser } from "@/test/e2e/support/users"

test("offline banner", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))

	await goOffline(page)

	await expect(page.getByText("Du er frakoblet.").first()).toBeVisible()
	await captureState(page, "sync/offline")
})
