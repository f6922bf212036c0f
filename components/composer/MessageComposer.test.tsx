import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import * as Haptics from "expo-haptics"
import { buildPhoto } from "@/test/factories/photos"
import { createDeferred } from "@/test/support/deferred"
import { pressByRole } from "@/test/support/interactions"
import { buildErrorResponse, mockRoute } from "@/test/support/mockApi"
import { photoServices, pickFromLibrary } from "@/test/support/photoPicker"
import { renderSignedIn } from "@/test/support/render"
import { MessageComposer } from "./MessageComposer"

jest.mock("expo-haptics", () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }))

const getInput = () => screen.getByLabelText("Skriv")
const getSendButton = () => screen.getByRole("button", { name: "Send" })

async function renderComposer(text: string, send = async () => true) {
	const handleSend = jest.fn(send)
	await renderSignedIn(<MessageComposer draftId="1" placeholder="Skriv" onSend={handleSend} />, {
		services: photoServices,
	})
	await act(async () => fireEvent.changeText(getInput(), text))
	return handleSend
}

test("sends trimmed text with a haptic, and clears the draft", async () => {
	const handleSend = await renderComposer("  Hei!\n")

	await pressByRole("button", "Send")

	expect(handleSend).toHaveBeenCalledWith({ text: "Hei!" })
	expect(getInput()).toHaveDisplayValue("")
	expect(Haptics.impactAsync).toHaveBeenCalled()
})

test("keeps the draft when the write is not queued", async () => {
	await renderComposer("Hei!", async () => false)

	await pressByRole("button", "Send")

	expect(getInput()).toHaveDisplayValue("Hei!")
})

test("ignores a second tap while the write is being queued", async () => {
	const queueing = createDeferred()
	const handleSend = await renderComposer("Hei!", () => queueing.promise.then(() => true))

	await pressByRole("button", "Send")
	await pressByRole("button", "Send")
	await act(async () => queueing.resolve())

	expect(handleSend).toHaveBeenCalledTimes(1)
})

test("keeps what is typed while the write is being queued", async () => {
	const queueing = createDeferred()
	await renderComposer("Hei!", () => queueing.promise.then(() => true))

	await pressByRole("button", "Send")
	await act(async () => fireEvent.changeText(getInput(), "Hei!Kommer"))
	await act(async () => queueing.resolve())

	expect(getInput()).toHaveDisplayValue("Kommer")
})

test("cannot send whitespace alone", async () => {
	await renderComposer(" \n")

	expect(getSendButton()).toBeDisabled()
})

test("names the limit for a text that is too long", async () => {
	await renderComposer("a".repeat(4001))

	expect(screen.getByRole("alert")).toHaveTextContent(/maks 4\s?000 tegn/)
	expect(getSendButton()).toBeDisabled()
})

test("sends a photo without text", async () => {
	const photo = buildPhoto()
	mockRoute("post", "/photos", () => photo)
	const handleSend = await renderComposer("")
	await pickFromLibrary("Legg ved bilde")
	await waitFor(() => expect(getSendButton()).toBeEnabled())

	await pressByRole("button", "Send")

	expect(handleSend).toHaveBeenCalledWith({ text: "", photo })
	expect(screen.queryByRole("button", { name: "Fjern bilde 1" })).toBeNull()
})

test("cannot send text while its photo has failed", async () => {
	mockRoute("post", "/photos", () => buildErrorResponse(422, "invalid_image"))
	await renderComposer("Se her")

	await pickFromLibrary("Legg ved bilde")

	expect(await screen.findByText(/Filen er ikke et bilde/)).toBeOnTheScreen()
	expect(getSendButton()).toBeDisabled()
})
