import { randomUUID } from "node:crypto"
import type { PhotoReference } from "@/types/api"

export function buildPhoto(overrides: Partial<PhotoReference> = {}): PhotoReference {
	return { id: randomUUID(), width: 2000, height: 1500, ...overrides }
}
