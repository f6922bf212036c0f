// The package ships TypeScript source that fails strict checking. `paths` in tsconfig.json points
// the type checker, and only the type checker, at these declarations.
import type { ReactElement } from "react"

export type ToastType = "success" | "error" | "info"

export interface ToastParams {
	type: ToastType
	text1: string
}

export const Toast: {
	show: (
		params: ToastParams & { visibilityTime: number; onShow: () => void; onHide: () => void },
	) => void
	hide: () => void
}

export default function ToastManager(props: {
	config: Record<ToastType, (params: ToastParams) => ReactElement | null>
	topOffset: number
	useModal: boolean
	showProgressBar: boolean
}): ReactElement
