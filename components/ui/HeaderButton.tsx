import { useIsTextLarge } from "@/hooks/useIsTextLarge"
import { Button, type ButtonAction } from "./Button"
import { IconButton } from "./IconButton"

interface HeaderButtonProps extends Required<ButtonAction> {
	/** The name that screen readers announce. Defaults to `label`. */
	"aria-label"?: string
}

/** A tab's main action. With large text it shows only its icon, so that the title fits. */
export function HeaderButton({
	label,
	"aria-label": ariaLabel = label,
	...action
}: HeaderButtonProps) {
	return useIsTextLarge() ? (
		<IconButton variant="primary" label={ariaLabel} {...action} />
	) : (
		<Button small label={label} aria-label={ariaLabel} {...action} />
	)
}
