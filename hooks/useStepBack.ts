import { useNavigation, usePreventRemove } from "@react-navigation/native"

const BACK_ACTION_TYPES = ["GO_BACK", "POP"]

/** While `hasPreviousStep`, the back button, Android's back and the iOS swipe call `onStepBack`. */
export function useStepBack(hasPreviousStep: boolean, onStepBack: () => void): void {
	const navigation = useNavigation()

	usePreventRemove(hasPreviousStep, ({ data: { action } }) => {
		if (BACK_ACTION_TYPES.includes(action.type)) onStepBack()
		else navigation.dispatch(action)
	})
}
