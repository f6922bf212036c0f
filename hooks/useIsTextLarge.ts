import { useWindowDimensions } from "react-native"

const MAX_REGULAR_FONT_SCALE = 1.3

/** Whether the phone's text size is one at which secondary content must make room. */
export function useIsTextLarge(): boolean {
	return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE
}
