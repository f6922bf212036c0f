import { randomUUID } from "node:crypto"
import type { ChildEntity, GuardianEntity, Person, ProfileEntity } from "@/types/api"

/** The id of the user that tests are signed in as by default. */
export const USER_ID = "00000000-0000-4000-8000-000000000001"

export function buildProfile(overrides: Partial<ProfileEntity> = {}): ProfileEntity {
	return {
		type: "profile",
		id: USER_ID,
		firstName: "Ingrid",
		lastName: "Solheim",
		verifiedName: "Ingrid Solheim",
		phone: "+4791234567",
		isPhoneVerified: true,
		email: null,
		isEmailVerified: false,
		address: null,
		shareLevel: "class",
		locale: "nb",
		theme: "system",
		notifPrefs: {},
		isProfileComplete: true,
		...overrides,
	}
}

export function buildPerson(overrides: Partial<Person> = {}): Person {
	return { id: randomUUID(), firstName: "Kari", lastName: "Hansen", ...overrides }
}

export function buildGuardian(overrides: Partial<GuardianEntity> = {}): GuardianEntity {
	return {
		...buildPerson(),
		type: "guardian",
		phone: null,
		email: null,
		address: null,
		canMessage: true,
		schoolIds: [],
		...overrides,
	}
}

export function buildChild(overrides: Partial<ChildEntity> = {}): ChildEntity {
	return {
		type: "child",
		id: randomUUID(),
		firstName: "Nora",
		lastName: "Hansen",
		birthDate: null,
		birthday: { day: 27, month: 8 },
		classIds: [],
		guardianIds: [],
		hidden: false,
		isHiddenByMe: false,
		isOwn: false,
		...overrides,
	}
}

export function buildOwnChild(overrides: Partial<ChildEntity> = {}): ChildEntity {
	return buildChild({
		firstName: "Emma",
		lastName: "Solheim",
		birthDate: "2018-08-27",
		guardianIds: [USER_ID],
		isOwn: true,
		...overrides,
	})
}
