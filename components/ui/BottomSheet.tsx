import { BottomSheetPanel, type BottomSheetPanelProps } from "./BottomSheetPanel"

interface BottomSheetProps extends BottomSheetPanelProps {
	visible: boolean
}

export function BottomSheet({ visible, ...panelProps }: BottomSheetProps) {
	return visible ? <BottomSheetPanel {...panelProps} /> : null
}
