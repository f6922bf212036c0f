import type { PhotoTransfer } from "@/types/photoTransfer"

export const browserPhotoTransfer: PhotoTransfer = {}
