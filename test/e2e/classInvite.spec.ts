import { openScreen } from "./support/app"
import { fillChildForm, getButton, getVisibleText } from "./support/children"
import { expect, test } from "./support/fixtures"
import { signUp } from "./support/signIn"
import { addChild, createClass, createUser } from "./support/users"

test("an invite link leads through a first sign-in to a request that the class approves", async ({
	openApp,
}) => {
	const [schoolClass, kari] = await Promise.all([createClass(), createUser("Kari Hansen")])
	await addChild(kari, "Nora Hansen", schoolClass)
	await addChild(await createUser("Liv Berg"), "Ida Berg", schoolClass)
	const [kariPage, perPage] = await Promise.all([openApp(kari), openApp()])

	await kariPage.context().grantPermissions(["clipboard-read", "clipboard-write"])
	await openScreen(kariPage, "ClassList")
	await getButton(kariPage, "Inviter klassen").click()
	await getButton(kariPage, "Lag invitasjon").click()
	await getButton(kariPage, "Kopier lenken").click()
	await expect(kariPage.getByText("kopiert")).toBeVisible()

	await perPage.goto(await kariPage.evaluate(() => navigator.clipboard.readText()))
	const appLink = await perPage.getByRole("link", { name: "Åpne Ransel" }).getAttribute("href")
	await perPage.goto(appLink!.replace("ransel://", "/"))
	await signUp(perPage, "Per Olsen")
	await expect(getVisibleText(perPage, /^3A · Test/)).toBeVisible()
	await fillChildForm(perPage, "Jakob")
	await getButton(perPage, "Legg til").click()
	await expect(getVisibleText(perPage, "3A er låst")).toBeVisible()

	await getButton(kariPage, /2 familier venter på godkjenning/).click()
	await getButton(kariPage, /Godkjenn Liv Berg/).click()
	await expect(getButton(kariPage, /Angre godkjenningen av Liv Berg/)).toBeVisible()
	await getButton(kariPage, /Godkjenn Per Olsen/).click()

	await expect(kariPage.getByText("Ingen venter på godkjenning")).toBeVisible()
	await expect(perPage.getByRole("heading", { name: "Jakob er med i 3A" })).toBeVisible()
})
