import type { PostEngagement, ReactionEmoji } from "@/types/api"

export const REACTION_EMOJIS: ReactionEmoji[] = ["❤️", "👍", "😂", "🎉", "🙏", "😢"]

/** Returns `engagement` as it will be once the user's reaction is `ownEmoji`. */
export function applyReaction(
	engagement: PostEngagement,
	ownEmoji: ReactionEmoji | null,
): PostEngagement {
	const reactions = REACTION_EMOJIS.map((emoji) => {
		const storedCount =
			engagement.reactions.find((reaction) => reaction.emoji === emoji)?.count ?? 0
		const countChange = Number(emoji === ownEmoji) - Number(emoji === engagement.myReaction)
		return { emoji, count: storedCount + countChange }
	})
	return {
		...engagement,
		myReaction: ownEmoji,
		reactions: reactions.filter(({ count }) => count > 0),
	}
}
