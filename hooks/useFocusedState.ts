import { useFocusEffect, useNavigation } from "@react-navigation/native"
import { useCallback, useRef, useState } from "react"

/** Like `useState`, but a value set while the screen is not focused renders only when it is again. */
export function useFocusedState<Value>(initialValue: Value): [Value, (value: Value) => void] {
	const navigation = useNavigation()
	const [value, setValue] = useState(initialValue)
	const latestValue = useRef(initialValue)

	useFocusEffect(useCallback(() => setValue(latestValue.current), []))

	function storeValue(newValue: Value) {
		latestValue.current = newValue
		if (navigation.isFocused()) setValue(newValue)
	}

	return [value, storeValue]
}
