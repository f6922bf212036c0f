import { Store } from "@/helpers/observable"

/** The id of the item that is on screen. Null on other screens and in the background. */
export const visibleTargetId = new Store<string | null>(null)
