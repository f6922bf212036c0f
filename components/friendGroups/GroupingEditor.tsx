import { useState } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import type { ButtonAction } from "@/components/ui/Button"
import {
	listRepeatedPairs,
	listUnassignedIds,
	moveChild,
	swapChildren,
	type Grouping,
} from "@/helpers/friendGroups"
import type { ChildEntity } from "@/types/api"
import { GroupEditorCard } from "./GroupEditorCard"

interface GroupingEditorProps {
	groups: Grouping
	earlierGroups: Grouping
	classChildren: ChildEntity[]
	onChange: (groups: Grouping) => void
}

/** The first press selects a child. The second swaps it with another child, or moves it to a group. */
export function GroupingEditor({
	groups,
	earlierGroups,
	classChildren,
	onChange,
}: GroupingEditorProps) {
	const { t } = useTranslation()
	const [selectedId, setSelectedId] = useState<string | null>(null)
	const selectedChild = classChildren.find(({ id }) => id === selectedId)
	const unassignedIds = listUnassignedIds(classChildren, groups)

	function applyChange(newGroups: Grouping) {
		setSelectedId(null)
		onChange(newGroups)
	}

	function handleChildPress(childId: string) {
		if (selectedChild) applyChange(swapChildren(groups, selectedChild.id, childId))
		else setSelectedId(childId)
	}

	function buildMoveAction(childIds: string[], groupIndex: number | null): ButtonAction | null {
		if (!selectedChild || childIds.includes(selectedChild.id)) return null
		return {
			label: t("friendGroups.editor.moveHere"),
			onPress: () => applyChange(moveChild(groups, selectedChild.id, groupIndex)),
		}
	}

	const cardProps = { classChildren, selectedId, onChildPress: handleChildPress }

	return (
		<>
			<AppText variant="caption" color="muted" className="px-1">
				{t("friendGroups.editor.instructions")}
			</AppText>
			{groups.map((childIds, index) => (
				<GroupEditorCard
					key={index}
					title={t("friendGroups.name", { number: index + 1 })}
					childIds={childIds}
					repeatedPairs={listRepeatedPairs(childIds, earlierGroups)}
					action={buildMoveAction(childIds, index)}
					{...cardProps}
				/>
			))}
			{(unassignedIds.length > 0 || selectedChild) && (
				<GroupEditorCard
					title={t("friendGroups.editor.unassigned")}
					childIds={unassignedIds}
					repeatedPairs={[]}
					action={buildMoveAction(unassignedIds, null)}
					{...cardProps}
				/>
			)}
		</>
	)
}
