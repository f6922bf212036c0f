import { render, screen } from "@testing-library/react-native"
import { defineTask } from "expo-task-manager"
import { AppRegistry } from "react-native"

jest.mock("./assets/register.txt", () => 1, { virtual: true })
jest.mock("expo-secure-store", () => ({ getItemAsync: async () => null }))

test("the production entry file boots to the sign-in screen", async () => {
	const registerComponent = jest.spyOn(AppRegistry, "registerComponent")
	Object.assign(process.env, { EXPO_PUBLIC_API_URL: "http://localhost:8000" })

	require("./index")
	const [appKey, getRootComponent] = registerComponent.mock.lastCall!
	const RootComponent = getRootComponent()
	render(<RootComponent />)

	expect(appKey).toBe("main")
	expect(defineTask).toHaveBeenCalled()
	expect(await screen.findByRole("button", { name: /Logg inn/ })).toBeOnTheScreen()
})
