import { i18n } from "@/lib/i18n"

interface PersonName {
	firstName: string
	lastName: string
}

// Class lists keep the Norwegian alphabet's order in every app language.
const collator = new Intl.Collator("nb", { numeric: true })

/** A deleted account has empty names. */
export function getFirstName({ firstName }: PersonName): string {
	return firstName || i18n.t("common.deletedUser")
}

export function getFullName(person: PersonName): string {
	return `${getFirstName(person)} ${person.lastName}`.trim()
}

/** Returns "MH" for "Marte Lie Haugen" and "E" for "Emma". */
export function getInitials(name: string): string {
	const initials = name
		.normalize()
		.trim()
		.split(/\s+/)
		.map((word) => [...word][0])
	return [initials.shift(), initials.pop()].join("").toUpperCase()
}

/** "Emma", "Emma og Jonas" or "Emma, Jonas og Ida" */
export function formatNames(names: readonly string[]): string {
	if (names.length < 2) return names.join("")
	return i18n.t("common.list", { leading: names.slice(0, -1).join(", "), last: names.at(-1) })
}

function compareNames(first: string, second: string): number {
	return collator.compare(first, second)
}

export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
	return [...items].sort((first, second) => compareNames(getName(first), getName(second)))
}
