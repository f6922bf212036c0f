import type { Direction } from "@/lib/languages"

export async function setBrowserLayoutDirection(direction: Direction): Promise<void> {
	document.documentElement.dir = direction
}
