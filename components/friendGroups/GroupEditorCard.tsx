import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Button, type ButtonAction } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { Chip } from "@/components/ui/Chip"
import { formatChildNames, getDistinctName, listChildrenById } from "@/helpers/friendGroups"
import type { ChildEntity } from "@/types/api"

interface GroupEditorCardProps {
	title: string
	childIds: string[]
	repeatedPairs: string[][]
	classChildren: ChildEntity[]
	selectedId: string | null
	action: ButtonAction | null
	onChildPress: (childId: string) => void
}

export function GroupEditorCard({
	title,
	childIds,
	repeatedPairs,
	classChildren,
	selectedId,
	action,
	onChildPress,
}: GroupEditorCardProps) {
	const { t } = useTranslation()

	return (
		<Card>
			<View className="-mt-3 min-h-11 flex-row items-center gap-2">
				<AppText role="heading" variant="bodyStrong" className="flex-1">
					{title}
				</AppText>
				{action && (
					<Button small variant="text" aria-label={`${action.label}: ${title}`} {...action} />
				)}
			</View>
			<View className="-my-1 flex-row flex-wrap gap-x-1.5">
				{listChildrenById(classChildren, childIds).map((child) => (
					<Chip
						key={child.id}
						label={getDistinctName(child, classChildren)}
						selected={child.id === selectedId}
						onPress={() => onChildPress(child.id)}
					/>
				))}
			</View>
			{repeatedPairs.map((pair) => (
				<AppText key={pair.join()} variant="caption" color="warning" className="mt-2">
					{t("friendGroups.editor.repeatedPair", { names: formatChildNames(classChildren, pair) })}
				</AppText>
			))}
		</Card>
	)
}
