import type { FileSharing } from "@/types/fileSharing"

export const browserFileSharing: FileSharing = {}
