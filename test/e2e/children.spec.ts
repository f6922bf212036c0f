import { openScreen } from "./support/app"
import {
	fillChildForm,
	generatePhoneNumber,
	getButton,
	getVisibleText,
	selectGrade,
	selectSchoolAndGrade,
} from "./support/children"
import { expect, test } from "./support/fixtures"
import {
	addChild,
	createClass,
	createSchool,
	createTwoFamilies,
	createUser,
	postDevRoute,
} from "./support/users"

test(
	"the first family in a class is active at once",
	{ tag: "@acceptance" },
	async ({ openApp }) => {
		const school = await createSchool()
		const page = await openApp(await createUser("Kari Hansen"))

		await getButton(page, "Legg til barn").click()
		await selectSchoolAndGrade(page, school.name, 3)
		await page.getByLabel("Klassens bokstav eller navn").fill("3 a")
		await getButton(page, "Neste").click()
		await fillChildForm(page, "Nora")
		await getButton(page, "Legg til").click()

		await expect(getVisibleText(page, "Nora er med i 3A")).toBeVisible()
		await getButton(page, "Se klasselisten").click()
		await expect(getVisibleText(page, "Nora Hansen")).toBeVisible()
	},
)

test(
	"an approval opens the class to the new family",
	{ tag: "@acceptance" },
	async ({ openApp }) => {
		const [school, kari] = await Promise.all([createSchool(), createUser("Kari Hansen")])
		await addChild(kari, "Nora Hansen", { schoolId: school.id, grade: 3, className: "A" })
		const per = await createUser("Per Olsen")
		const [kariPage, perPage] = await Promise.all([openApp(kari), openApp(per)])

		await getButton(perPage, "Legg til barn").click()
		await selectSchoolAndGrade(perPage, school.name, 3)
		await perPage.getByRole("radio", { name: "3A En foresatt i klassen godkjenner deg" }).click()
		await getButton(perPage, "Neste").click()
		await fillChildForm(perPage, "Jakob")
		await getButton(perPage, "Legg til").click()
		await expect(getVisibleText(perPage, "3A er låst")).toBeVisible()

		await getButton(kariPage, /Ny familie vil inn i 3A/).click()
		await expect(kariPage.getByRole("heading", { name: per.profile.verifiedName })).toBeVisible()
		await getButton(kariPage, "Godkjenn").click()

		await expect(kariPage.getByText("Ny familie vil inn i 3A")).toBeHidden()
		await getButton(perPage, "Se klasselisten").click()
		await expect(getVisibleText(perPage, "Nora Hansen")).toBeVisible()
	},
)

test("a rejected family can apply again", async ({ openApp }) => {
	const { schoolClass, kari } = await createTwoFamilies()
	const liv = await createUser("Liv Berg")
	await addChild(liv, "Ida Berg", { ...schoolClass, hidden: true })
	const [kariPage, livPage] = await Promise.all([openApp(kari), openApp(liv)])

	await getButton(kariPage, /Ny familie vil inn i 3A/).click()
	await expect(kariPage.getByText("Barnets navn vises ikke")).toBeVisible()
	await getButton(kariPage, "Avslå").click()
	await getButton(kariPage, "Avslå forespørselen").click()
	await expect(livPage.getByText("Ida ble ikke godkjent i 3A")).toBeVisible()

	await getButton(livPage, "Søk på nytt").click()
	await selectGrade(livPage, 3)
	await livPage.getByRole("radio", { name: "3A" }).click()
	await getButton(livPage, "Bli med").click()

	await expect(getVisibleText(livPage, "Ida venter på godkjenning")).toBeVisible()
	await expect(kariPage.getByText("Ny familie vil inn i 3A")).toBeVisible()
})

test("undoing an approval removes the family", async ({ openApp }) => {
	const { kari, per } = await createTwoFamilies()
	const [kariPage, perPage] = await Promise.all([openApp(kari), openApp(per)])

	await openScreen(kariPage, "Children")
	await getButton(kariPage, /Angre godkjenningen av Per Olsen/).click()
	await getButton(kariPage, "Fjern familien").click()

	await expect(perPage.getByText("Jakob er fjernet fra 3A")).toBeVisible()
	await expect(kariPage.getByText("Familier du har godkjent")).toBeHidden()
})

test(
	"confirming the next grade makes the old class past",
	{ tag: "@acceptance" },
	async ({ openApp }) => {
		const { schoolClass, kari, nora } = await createTwoFamilies()
		const page = await openApp(kari)

		await postDevRoute("rollover", { schoolId: schoolClass.schoolId })
		await expect(page.getByText("Begynner Nora i 4A?")).toBeVisible()
		await getButton(page, "Bekreft 4A").click()

		await expect(page.getByText("Begynner Nora i 4A?")).toBeHidden()
		await openScreen(page, "ChildDetail", { childId: nora.childId })
		await expect(getButton(page, "Forlat 4A")).toBeVisible()
		await expect(getButton(page, "Forlat 3A")).toBeHidden()
		await expect(page.getByRole("heading", { name: "Tidligere klasser" })).toBeVisible()
		await expect(getButton(page, /^3A · Test/)).toBeVisible()
	},
)

test("a co-guardian with an unverified number accepts with the one-time code", async ({
	openApp,
}) => {
	const phone = generatePhoneNumber()
	const [kari, ola] = await Promise.all([
		createUser("Kari Hansen"),
		createUser("Ola Hansen", { phone }),
	])
	const { childId } = await addChild(kari, "Nora Hansen", await createClass())
	const [kariPage, olaPage] = await Promise.all([openApp(kari), openApp(ola)])

	await openScreen(kariPage, "ChildDetail", { childId })
	await getButton(kariPage, "Inviter en foresatt").click()
	await kariPage.getByLabel("Mobilnummeret til den du inviterer").fill(`0047 ${phone}`)
	await getButton(kariPage, "Inviter").click()
	const code = await getVisibleText(kariPage, /^\d{6}$/).innerText()
	await getButton(kariPage, "Ferdig").click()

	await getButton(olaPage, /Du er invitert som foresatt/).click()
	await olaPage.getByLabel("Engangskode").fill(code === "000000" ? "111111" : "000000")
	await getButton(olaPage, "Godta").click()
	await expect(olaPage.getByText("Koden stemmer ikke")).toBeVisible()
	await olaPage.getByLabel("Engangskode").fill(code)
	await getButton(olaPage, "Godta").click()

	await expect(getVisibleText(kariPage, "Ola Hansen")).toBeVisible()
	await openScreen(olaPage, "Children")
	await expect(getButton(olaPage, /Nora Hansen 3A/)).toBeVisible()
})

test("a guardian invited from the class list accepts without a code", async ({ openApp }) => {
	const { kari, per, nora } = await createTwoFamilies()
	const [kariPage, perPage] = await Promise.all([openApp(kari), openApp(per)])

	await openScreen(kariPage, "InviteGuardian", { childId: nora.childId })
	await kariPage.getByRole("tab", { name: "Fra klasselisten" }).click()
	await kariPage.getByRole("radio", { name: "Per Olsen" }).click()
	await getButton(kariPage, "Inviter Per Olsen").click()
	await openScreen(perPage, "ReceivedInvites")
	await getButton(perPage, "Godta").click()

	await expect(perPage.getByText("Du er nå foresatt til Nora.")).toBeVisible()
	await expect(perPage.getByRole("heading", { name: "Invitasjoner" })).toBeHidden()
})

test("a family that leaves the class disappears from its list", async ({ openApp }) => {
	const { kari, per, jakob, classId } = await createTwoFamilies()
	const [kariPage, perPage] = await Promise.all([openApp(kari), openApp(per)])
	await openScreen(kariPage, "ClassList", { classId })
	await expect(getVisibleText(kariPage, "Jakob Olsen")).toBeVisible()

	await openScreen(perPage, "ChildDetail", { childId: jakob.childId })
	await getButton(perPage, "Forlat 3A").click()
	await getButton(perPage, "Ja, forlat").click()

	await expect(perPage.getByRole("heading", { name: "Tidligere klasser" })).toBeVisible()
	await expect(getVisibleText(kariPage, "Jakob Olsen")).toBeHidden()
})
