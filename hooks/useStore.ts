import { useSyncExternalStore } from "react"
import type { Store } from "@/helpers/observable"

export function useStore<Value>(store: Store<Value>): Value {
	return useSyncExternalStore(store.subscribe, store.getValue)
}
