import { isEqual } from "es-toolkit"
import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useConfirm } from "@/contexts/ConfirmContext"
import {
	DEFAULT_FRIEND_GROUP_SIZE,
	filterGrouping,
	type FriendGroupDraft,
	type Grouping,
} from "@/helpers/friendGroups"
import { updateIfOutdated } from "@/services/api/updateIfOutdated"
import type { ChildEntity, ClassEntity, FriendGroupRoundEntity } from "@/types/api"
import { useMutation } from "./useMutation"
import { useNameDisclosure } from "./useNameDisclosure"
import { useStoredResource } from "./useStoredResource"

export interface FriendGroupFormOptions {
	schoolClass: ClassEntity
	/** The children that can be put in a group. */
	classChildren: ChildEntity[]
	/** Null for a new round. */
	round: FriendGroupRoundEntity | null
	draft: FriendGroupDraft | null
	onDraftChange: (draft: FriendGroupDraft) => void
	onSaved: (round: FriendGroupRoundEntity) => void
}

interface FriendGroupForm extends Omit<FriendGroupDraft, "clientId"> {
	/** Undefined until the history is loaded. */
	earlierGroups: Grouping | undefined
	isProposing: boolean
	isSaving: boolean
	updateValues: (changes: Partial<FriendGroupDraft>) => void
	proposeGroups: (groupSize: number) => void
	submitForm: () => void
}

function hasGroups(round: FriendGroupRoundEntity, groups: Grouping): boolean {
	return isEqual(
		round.groups.map(({ childIds }) => new Set(childIds)),
		groups.map((childIds) => new Set(childIds)),
	)
}

export function useFriendGroupForm({
	schoolClass: { id: classId },
	classChildren,
	round,
	draft,
	onDraftChange,
	onSaved,
}: FriendGroupFormOptions): FriendGroupForm {
	const { t } = useTranslation()
	const confirm = useConfirm()
	const confirmDisclosure = useNameDisclosure()
	const [values, setValues] = useState(
		() =>
			draft ?? {
				clientId: randomUUID(),
				groupSize: DEFAULT_FRIEND_GROUP_SIZE,
				groups: round?.groups.map(({ childIds }) => childIds) ?? [],
			},
	)
	// A child can leave the class list while the form or its draft has it in a group.
	const groups = filterGrouping(values.groups, (id) =>
		classChildren.some((child) => child.id === id),
	)
	const path = { class_id: classId }

	const history = useStoredResource(`friendGroupHistory:${round?.id ?? classId}`, (api) =>
		api.GET("/classes/{class_id}/friend-group-history", {
			params: { path, query: { beforeRoundId: round?.id } },
		}),
	)
	const proposal = useMutation(
		(api, groupSize: number) =>
			api.POST("/classes/{class_id}/friend-group-proposals", {
				params: { path },
				body: { groupSize },
			}),
		{ onSuccess: updateValues },
	)
	const save = useMutation(
		(api) => {
			const updateRound = (id: string) =>
				api.PUT("/friend-group-rounds/{round_id}", {
					params: { path: { round_id: id } },
					body: { groups },
				})
			if (round) return updateRound(round.id)

			const creation = api.POST("/friend-group-rounds", {
				body: { clientId: values.clientId, classId, groups },
			})
			return updateIfOutdated(
				creation,
				(storedRound) => !hasGroups(storedRound, groups),
				updateRound,
			)
		},
		{ onSuccess: onSaved },
	)

	function updateValues(changes: Partial<FriendGroupDraft>) {
		const newValues = { ...values, ...changes }
		setValues(newValues)
		onDraftChange(newValues)
	}

	async function confirmPublication() {
		if (!(await confirmDisclosure({ classIds: [classId] }))) return false
		return confirm({
			title: t("friendGroups.editor.publishTitle"),
			message: t("friendGroups.editor.publishMessage"),
			confirmLabel: t("friendGroups.editor.publishConfirm"),
			destructive: false,
		})
	}

	async function submitForm() {
		if (round || (await confirmPublication())) await save.mutate()
	}

	return {
		groups,
		groupSize: values.groupSize,
		earlierGroups: history.data?.groups,
		isProposing: proposal.isMutating,
		isSaving: save.isMutating,
		updateValues,
		proposeGroups: proposal.mutate,
		submitForm,
	}
}
