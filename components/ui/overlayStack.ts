import { Store } from "@/helpers/observable"

/** The ids of the open sheets and dialogs, with the topmost last. */
export const overlayStack = new Store<string[]>([])
