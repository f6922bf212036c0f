import type { PhotoTransfer } from "@/types/photoTransfer"

export const photoTransfer: PhotoTransfer = {}
