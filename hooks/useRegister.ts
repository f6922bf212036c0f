import useSWR from "swr"
import { useServices } from "@/contexts/ServicesContext"
import { useSession } from "@/contexts/SessionContext"
import { getErrorMessage } from "@/services/api/errors"
import { fetchRegister, type RegisterSnapshot } from "@/services/api/register"
import type { SchoolRecord } from "@/types/api"
import { useDeviceState } from "./useStoredValue"

interface Register {
	/** Undefined until the device has a copy. */
	schools: SchoolRecord[] | undefined
	/** Set only when the download failed and there is no copy to use instead. */
	errorMessage: string | null
	retry: () => void
}

/** Returns the last downloaded register, or else the bundled one, and refreshes it on mount. */
export function useRegister(): Register {
	const { api } = useSession()
	const { loadBundledRegister } = useServices()
	const [snapshot, setSnapshot] = useDeviceState<RegisterSnapshot>("register")

	const { data: bundledSchools } = useSWR(
		snapshot === null ? "bundledRegister" : null,
		async () =>
			(await loadBundledRegister()).map((school) => ({
				minGrade: null,
				maxGrade: null,
				...school,
			})),
		{ revalidateIfStale: false },
	)
	const { error, mutate } = useSWR<void, unknown>(
		snapshot === undefined ? null : "registerRefresh",
		async () => {
			const newSnapshot = await fetchRegister(api, snapshot?.etag)
			if (newSnapshot) setSnapshot(newSnapshot)
		},
	)

	const hasNoCopy = bundledSchools?.length === 0
	return {
		schools: hasNoCopy ? undefined : (snapshot?.schools ?? bundledSchools),
		errorMessage: hasNoCopy && error ? getErrorMessage(error) : null,
		retry: () => void mutate(),
	}
}
