import { useCallback } from "react"
import { useSession } from "@/contexts/SessionContext"
import { showErrorToast } from "@/services/api/errors"
import type { ValueTable } from "@/services/database/database"
import { getValue, setValue } from "@/services/database/values"
import { getTextDraftKey } from "@/services/queue/textDrafts"
import { useDatabaseQuery } from "./useDatabaseQuery"

/** The value is undefined while reading, and null if there is none. Setting null deletes it. */
type StoredValue<Value> = [Value | null | undefined, (value: Value | null) => void]

/** Like `useState` for a JSON value in the user's database. A new value renders synchronously. */
export function useStoredValue<Value>(table: ValueTable, key: string): StoredValue<Value> {
	const { database } = useSession()
	const { data, mutate } = useDatabaseQuery([table, `${table}:${key}`], ["value"], (reader) =>
		getValue<Value>(reader, table, key),
	)

	const storeValue = useCallback(
		(value: Value | null) => {
			void mutate(value, { revalidate: false })
			database
				.write((transaction) => setValue(transaction, table, key, value))
				.catch(showErrorToast)
		},
		[database, mutate, table, key],
	)

	return [data, storeValue]
}

export function useDraft<Value>(key: string): StoredValue<Value> {
	return useStoredValue("drafts", key)
}

/** The composer's text, to which the text of a rejected message or comment is appended. */
export function useTextDraft(conversationOrPostId: string): [string, (text: string) => void] {
	const [draft, setDraft] = useDraft<string>(getTextDraftKey(conversationOrPostId))
	return [draft ?? "", (text) => setDraft(text || null)]
}

export function useDeviceState<Value>(key: string): StoredValue<Value> {
	return useStoredValue("device_state", key)
}
