export type PhotoTransfer = object
