import type { FileSharing } from "@/types/fileSharing"

export const fileSharing: FileSharing = {}
