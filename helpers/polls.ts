import { xor } from "es-toolkit"
import type { Person, PollResult } from "@/types/api"

/** Returns the user's choice after a tap on the option at `optionIndex`. */
export function selectOption(poll: PollResult, optionIndex: number): number[] {
	return poll.multi ? xor(poll.myOptionIndexes, [optionIndex]) : [optionIndex]
}

/** Returns the counts of `poll` as they will be once the user's choice is `optionIndexes`. */
export function applyVote(poll: PollResult, optionIndexes: number[]): PollResult {
	const storedIndexes = poll.myOptionIndexes
	return {
		...poll,
		myOptionIndexes: optionIndexes,
		voterCount:
			poll.voterCount + Number(optionIndexes.length > 0) - Number(storedIndexes.length > 0),
		options: poll.options.map((option, index) => ({
			...option,
			voteCount:
				option.voteCount +
				Number(optionIndexes.includes(index)) -
				Number(storedIndexes.includes(index)),
		})),
	}
}

/** Returns `voters` with `user` first if `isChosen`, and otherwise without `user`. */
export function applyOwnChoice(voters: Person[], user: Person, isChosen: boolean): Person[] {
	const otherVoters = voters.filter(({ id }) => id !== user.id)
	return isChosen ? [user, ...otherVoters] : otherVoters
}
