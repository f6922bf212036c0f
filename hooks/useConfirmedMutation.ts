import type { ConfirmOptions } from "@/components/ui/ConfirmDialog"
import { useConfirm } from "@/contexts/ConfirmContext"
import { useMutation } from "./useMutation"

interface ConfirmedMutation {
	mutate: () => Promise<boolean>
	isMutating: boolean
}

/** A `useMutation` that sends its request only after the user has accepted `confirmation`. */
export function useConfirmedMutation<Data>(
	confirmation: ConfirmOptions,
	...mutationArguments: Parameters<typeof useMutation<Data, []>>
): ConfirmedMutation {
	const confirm = useConfirm()
	const { mutate, isMutating } = useMutation(...mutationArguments)

	return { mutate: async () => (await confirm(confirmation)) && mutate(), isMutating }
}
