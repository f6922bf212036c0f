import { orderBy, uniqBy } from "es-toolkit"
import { i18n } from "@/lib/i18n"
import type {
	CouncilMatterEntity,
	CouncilRoleEntity,
	CouncilRoleInput,
	MatterStatus,
	Person,
	RoleCandidate,
} from "@/types/api"
import { formatDayMonth } from "./dates"
import { formatNames, getFullName, sortByName } from "./names"
import type { Tone } from "./theme"

export const MATTER_STATUSES: readonly MatterStatus[] = ["proposed", "active", "closed"]

export const MATTER_STATUS_TONES: Record<MatterStatus, Tone> = {
	proposed: "warning",
	active: "info",
	closed: "success",
}

/** A role without its holder. */
export type RoleTarget = Omit<CouncilRoleInput, "userId">

/** Returns when the matter got its current status. */
export function getStatusDate(matter: CouncilMatterEntity): string {
	return matter.statusChangedAt ?? matter.createdAt
}

/** Returns the matters with `status`, in descending order of when they got it. */
export function listMattersByStatus(
	matters: CouncilMatterEntity[],
	status: MatterStatus,
): CouncilMatterEntity[] {
	return orderBy(
		matters.filter((matter) => matter.status === status),
		[(matter) => Date.parse(getStatusDate(matter))],
		["desc"],
	)
}

/** "Aktive · 2". Closed matters only accumulate, so that tab has no count. */
export function formatStatusTabLabel(matters: CouncilMatterEntity[], status: MatterStatus): string {
	const label = i18n.t(`council.tabs.${status}`)
	const count = matters.filter((matter) => matter.status === status).length
	return count > 0 && status !== "closed" ? `${label} · ${count}` : label
}

export function formatMatterByline({ proposer, createdAt }: CouncilMatterEntity): string {
	return i18n.t("council.matter.byline", {
		name: getFullName(proposer),
		date: formatDayMonth(createdAt),
	})
}

/** Returns the first that applies: that there is no board, the user's class contacts, the board's size. */
export function formatRoleSummary(roles: CouncilRoleEntity[], userId: string): string {
	const boardCount = roles.filter(({ role }) => role === "board").length
	if (boardCount === 0) return i18n.t("council.noBoard.title")

	const contactRoles = roles.filter(
		({ role, person }) => role === "classContact" && person.id !== userId,
	)
	const names = listRoleHolders(contactRoles).map(getFullName)
	if (names.length === 0) return i18n.t("council.people.boardCount", { count: boardCount })
	return i18n.t("council.people.ownContacts", { count: names.length, names: formatNames(names) })
}

export function listRoleHolders(roles: CouncilRoleEntity[]): Person[] {
	return uniqBy(
		roles.map(({ person }) => person),
		({ id }) => id,
	)
}

/** Returns the candidates who can have the role `target` and do not have it yet, sorted by name. */
export function listEligiblePeople(
	candidates: RoleCandidate[],
	roles: CouncilRoleEntity[],
	target: RoleTarget,
): Person[] {
	const classId = target.classId ?? null
	// A person has one seat, so granting "member" to a board member would demote them.
	const holderIds = roles
		.filter((role) => role.classId === classId && [target.role, "board"].includes(role.role))
		.map(({ person }) => person.id)
	const people = candidates
		.filter(({ classIds }) => classId === null || classIds.includes(classId))
		.map(({ person }) => person)
		.filter(({ id }) => !holderIds.includes(id))
	return sortByName(people, getFullName)
}
