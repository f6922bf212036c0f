import { useWindowDimensions } from "react-native"

const MIN_REGULAR_WIDTH = 360
const MIN_REGULAR_HEIGHT = 700

interface CompactLayout {
	isNarrow: boolean
	isShort: boolean
}

/** On a small screen, drawings and avatars give their space to text and buttons. */
export function useCompactLayout(): CompactLayout {
	const { width, height } = useWindowDimensions()
	return { isNarrow: width < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT }
}
