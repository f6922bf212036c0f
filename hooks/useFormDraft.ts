import { cloneDeep } from "es-toolkit"
import { useEffect, useEffectEvent } from "react"
import type { FieldValues, UseFormReturn } from "react-hook-form"

/** Calls `setDraft` with the form's values after each change. */
export function useFormDraft<Values extends FieldValues>(
	{ subscribe }: Pick<UseFormReturn<Values>, "subscribe">,
	setDraft: (values: Values) => void,
): void {
	// The form mutates its nested values in place.
	const handleChange = useEffectEvent((values: Values) => setDraft(cloneDeep(values)))

	useEffect(
		() =>
			subscribe({ formState: { values: true }, callback: ({ values }) => handleChange(values) }),
		[subscribe],
	)
}
