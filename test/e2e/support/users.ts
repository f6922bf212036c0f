import { randomUUID } from "node:crypto"
import createClient, { type Client } from "openapi-fetch"
import type { ChildInput, paths, ProfileEntity, ProfileUpdate, SchoolKind } from "@/types/api"
import { API_URL } from "./addresses"

export interface TestUser {
	id: string
	token: string
	profile: ProfileEntity
	/** Throws for any status other than 2xx. */
	api: Client<paths>
}

async function assertSuccess(response: Response) {
	if (!response.ok)
		throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`)
}

/** Calls one of the dev server's own routes, which are not in the OpenAPI document. */
export async function postDevRoute<Result>(path: string, body: object): Promise<Result> {
	const response = await fetch(`${API_URL}/dev/${path}`, {
		method: "POST",
		headers: { "Content-Type": "application/json" },
		body: JSON.stringify(body),
	})
	await assertSuccess(response)
	return JSON.parse((await response.text()) || "null")
}

export async function getData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
	const { data } = await request
	if (data === undefined) throw new Error("The response has no body.")
	return data
}

/** Returns the user with this test login, such as one of the demo data's. */
export async function getUser(login: string): Promise<TestUser> {
	const { token, profile } = await postDevRoute<Pick<TestUser, "token" | "profile">>("token", {
		name: login,
	})
	const api = createClient<paths>({
		baseUrl: API_URL,
		headers: { Authorization: `Bearer ${token}` },
	})
	api.use({ onResponse: ({ response }) => assertSuccess(response) })
	return { id: profile.id, token, profile, api }
}

/** Creates a user with a complete profile. Each call gives a new user, also for the same name. */
export async function createUser(name: string, changes: ProfileUpdate = {}): Promise<TestUser> {
	const [firstName, lastName] = name.split(" ")
	const user = await getUser(`${name} ${randomUUID().slice(0, 8)}`)
	const body: ProfileUpdate = { firstName, lastName, shareLevel: "class", ...changes }
	return { ...user, profile: await getData(user.api.PATCH("/me", { body })) }
}

type TestClass = Pick<ChildInput, "schoolId" | "grade" | "className">

export function createSchool(kind: SchoolKind = "school") {
	const name = `Test ${randomUUID().slice(0, 8)} ${kind === "school" ? "skole" : "barnehage"}`
	return postDevRoute<{ id: string; name: string }>("schools", { name, kind })
}

/** Returns class 3A of a new school, which no other test uses. */
export async function createClass(): Promise<TestClass> {
	const school = await createSchool()
	return { schoolId: school.id, grade: 3, className: "A" }
}

/** The placement stays pending if the class has other families and there is no `approver`. */
export async function addChild(
	user: TestUser,
	name: string,
	{ approver, ...input }: TestClass & Partial<ChildInput> & { approver?: TestUser },
) {
	const [firstName = "", lastName = ""] = name.split(" ")
	const body = { clientId: randomUUID(), firstName, lastName, birthDate: "2018-08-27", ...input }
	const { child, placement } = await getData(user.api.POST("/children", { body }))
	await approver?.api.POST("/placements/{placement_id}/approve", {
		params: { path: { placement_id: placement.id } },
	})
	return { childId: child.id, placementId: placement.id, classId: placement.classId }
}

/** Creates Kari Hansen with Nora, and Per Olsen with Jakob, both active in a new class. */
export async function createTwoFamilies() {
	const [schoolClass, kari, per] = await Promise.all([
		createClass(),
		createUser("Kari Hansen"),
		createUser("Per Olsen"),
	])
	const nora = await addChild(kari, "Nora Hansen", schoolClass)
	const jakob = await addChild(per, "Jakob Olsen", { ...schoolClass, approver: kari })
	return { schoolClass, classId: nora.classId, kari, per, nora, jakob }
}
