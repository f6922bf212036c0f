export type FileSharing = object
