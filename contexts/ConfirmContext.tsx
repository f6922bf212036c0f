import { createContext, use, useCallback, useState, type ReactNode } from "react"
import { ConfirmDialog, type ConfirmOptions } from "@/components/ui/ConfirmDialog"

type Confirm = (options: ConfirmOptions) => Promise<boolean>

interface ConfirmRequest {
	options: ConfirmOptions
	resolve: (isConfirmed: boolean) => void
}

const ConfirmContext = createContext<Confirm | null>(null)

interface ConfirmProviderProps {
	children: ReactNode
}

export function ConfirmProvider({ children }: ConfirmProviderProps) {
	const [request, setRequest] = useState<ConfirmRequest | null>(null)

	const confirm = useCallback<Confirm>(
		(options) =>
			new Promise((resolve) => {
				setRequest((previousRequest) => {
					// A double tap asks twice, and only one of the requests may be confirmed.
					previousRequest?.resolve(false)
					return { options, resolve }
				})
			}),
		[],
	)

	function handleAnswer(isConfirmed: boolean) {
		request?.resolve(isConfirmed)
		setRequest(null)
	}

	return (
		<ConfirmContext value={confirm}>
			{children}
			{request && <ConfirmDialog {...request.options} onAnswer={handleAnswer} />}
		</ConfirmContext>
	)
}

/** Returns a function that shows a confirmation dialog and resolves to the user's answer. */
export function useConfirm(): Confirm {
	const confirm = use(ConfirmContext)
	if (!confirm) throw new Error("useConfirm must be called inside ConfirmProvider.")
	return confirm
}
