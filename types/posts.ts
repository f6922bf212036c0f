import type { AnnouncementEntity, EventEntity } from "./api"

export type Post = AnnouncementEntity | EventEntity
