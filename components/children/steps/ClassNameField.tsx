import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { FieldError } from "@/components/ui/FieldError"
import { Icon } from "@/components/ui/Icon"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { TextField } from "@/components/ui/TextField"
import type { ClassNameOption } from "@/helpers/classChoice"
import type { SchoolKind } from "@/types/api"

interface ClassNameFieldProps {
	schoolKind: SchoolKind
	options: ClassNameOption[]
	/** The classes that the child is in, which cannot be selected. */
	currentClassIds?: string[]
	/** Null until chosen, and "" for a class that has no letter. */
	value: string | null
	error?: string
	onChange: (className: string | null) => void
}

export function ClassNameField({
	schoolKind,
	options,
	currentClassIds = [],
	value,
	error,
	onChange,
}: ClassNameFieldProps) {
	const { t } = useTranslation()
	const [isTyping, setIsTyping] = useState(false)
	const names = options.map(({ name }) => name)
	const hasTextField = isTyping || names.length === 0 || (value !== null && !names.includes(value))

	function isCurrentClass({ id }: ClassNameOption): boolean {
		return id !== undefined && currentClassIds.includes(id)
	}

	function getSubtitle(option: ClassNameOption): string {
		if (isCurrentClass(option)) return t("children.steps.currentClass")
		if (option.requiresApproval) return t(`children.steps.needsApproval.${schoolKind}`)
		return t("children.steps.noApproval")
	}

	function handleSelect(name: string) {
		setIsTyping(false)
		onChange(name)
	}

	function handleChangeText(text: string) {
		setIsTyping(true)
		onChange(text.trim() ? text : null)
	}

	return (
		<>
			<ListCard>
				{options.map((option) => (
					<ChoiceRow
						key={option.name}
						title={option.label}
						subtitle={getSubtitle(option)}
						checked={option.name === value}
						disabled={isCurrentClass(option)}
						onPress={() => handleSelect(option.name)}
					/>
				))}
				{hasTextField ? (
					<TextField
						className="py-4"
						label={t(`children.steps.nameLabel.${schoolKind}`)}
						hint={t(`children.steps.nameHint.${schoolKind}`)}
						value={value ?? ""}
						error={error}
						autoFocus={isTyping}
						autoCorrect={false}
						onChangeText={handleChangeText}
					/>
				) : (
					<ListItem
						title={t(`children.steps.missing.${schoolKind}`)}
						titleColor="primary"
						leading={<Icon name="add-circle-outline" size={26} color="primary" />}
						showChevron={false}
						onPress={() => handleChangeText("")}
					/>
				)}
				{hasTextField && schoolKind === "school" && !names.includes("") && (
					<ChoiceRow
						title={t("children.steps.noLetter")}
						subtitle={t("children.steps.noLetterHint")}
						checked={value === ""}
						onPress={() => onChange("")}
					/>
				)}
			</ListCard>
			{!hasTextField && <FieldError message={error} />}
		</>
	)
}
