import { act, screen, waitFor } from "@testing-library/react-native"
import * as Linking from "expo-linking"
import { useState } from "react"
import { Button } from "@/components/ui/Button"
import { usePhotoUploads } from "@/hooks/usePhotoUploads"
import { buildPhoto } from "@/test/factories/photos"
import { createDeferred } from "@/test/support/deferred"
import { pressByRole } from "@/test/support/interactions"
import { buildErrorResponse, mockRoute, setApiReachable } from "@/test/support/mockApi"
import {
	imagePickerMock,
	photoServices,
	pickFromLibrary,
	resizeImageMock,
} from "@/test/support/photoPicker"
import { renderSignedIn } from "@/test/support/render"
import type { PhotoReference } from "@/types/api"
import { PhotoField } from "./PhotoField"

const ADD_LABEL = "Legg til bilde"

function PhotoForm() {
	const [photos, setPhotos] = useState<PhotoReference[]>([])
	const uploads = usePhotoUploads(photos, setPhotos)
	return (
		<>
			<PhotoField uploads={uploads} />
			<Button
				label={`Submit ${photos.length}`}
				disabled={uploads.isIncomplete}
				onPress={jest.fn()}
			/>
		</>
	)
}

function renderForm() {
	return renderSignedIn(<PhotoForm />, { services: photoServices })
}

function waitUntilSubmittable(photoCount: number) {
	return waitFor(() =>
		expect(screen.getByRole("button", { name: `Submit ${photoCount}` })).toBeEnabled(),
	)
}

test("reminds the user to ask before sharing pictures of children", async () => {
	await renderForm()

	await pressByRole("button", ADD_LABEL)

	expect(screen.getByText(/Spør de foresatte før du deler/)).toBeOnTheScreen()
})

test("shows progress, and blocks the form until the upload finishes", async () => {
	const response = createDeferred()
	mockRoute("post", "/photos", () => response.promise.then(() => buildPhoto()))
	await renderForm()

	await pickFromLibrary(ADD_LABEL)

	expect(await screen.findByRole("progressbar", { value: { now: 50 } })).toBeOnTheScreen()
	expect(screen.getByRole("button", { name: "Submit 0" })).toBeDisabled()
	response.resolve()
	await waitUntilSubmittable(1)
})

test("uploads a photo from the camera with the user's token", async () => {
	const requests = mockRoute("post", "/photos", () => buildPhoto())
	const { session } = await renderForm()

	await pressByRole("button", ADD_LABEL)
	await pressByRole("button", "Ta et bilde")

	await waitUntilSubmittable(1)
	expect(requests).toMatchObject([{ token: session.token }])
})

test("retries only the failed photo, with the same clientId", async () => {
	const responses = [buildErrorResponse(503, "service_unavailable")]
	const requests = mockRoute("post", "/photos", () => responses.shift() ?? buildPhoto())
	await renderForm()
	await pickFromLibrary(ADD_LABEL, 2)
	expect(await screen.findByRole("button", { name: "Submit 1" })).toBeDisabled()

	await pressByRole("button", "Prøv igjen")

	await waitUntilSubmittable(2)
	expect(requests).toHaveLength(3)
	expect(requests[2]?.query).toEqual(requests[0]?.query)
})

test("names the cause for a file that is no image, and lets the user remove it", async () => {
	resizeImageMock.mockRejectedValueOnce(new Error("Decoding failed."))
	await renderForm()
	await pickFromLibrary(ADD_LABEL)
	expect(await screen.findByText(/Filen er ikke et bilde/)).toBeOnTheScreen()

	await pressByRole("button", "Fjern bilde 1")

	await waitUntilSubmittable(0)
})

test("leaves out a photo that was removed during its upload", async () => {
	const response = createDeferred()
	mockRoute("post", "/photos", () => response.promise.then(() => buildPhoto()))
	await renderForm()
	await pickFromLibrary(ADD_LABEL, 2)

	await pressByRole("button", "Fjern bilde 1")
	response.resolve()

	await waitUntilSubmittable(1)
})

test("keeps ten photos and explains the limit at the eleventh", async () => {
	mockRoute("post", "/photos", () => buildPhoto())
	await renderForm()

	await pickFromLibrary(ADD_LABEL, 11)

	expect(await screen.findByText("Det er plass til høyst 10 bilder.")).toBeOnTheScreen()
	await waitUntilSubmittable(10)
})

test.each([
	["Ta et bilde", imagePickerMock.requestCameraPermissionsAsync, /tilgang til kameraet/],
	[
		"Velg fra bildene dine",
		imagePickerMock.requestMediaLibraryPermissionsAsync,
		/tilgang til bildene/,
	],
])("links to settings when %s is denied", async (label, requestPermission, expectedTitle) => {
	jest.mocked(Linking.openSettings).mockClear()
	requestPermission.mockResolvedValueOnce({ granted: false })
	await renderForm()
	await pressByRole("button", ADD_LABEL)
	await pressByRole("button", label)
	expect(screen.getByText(expectedTitle)).toBeOnTheScreen()

	await pressByRole("button", "Åpne innstillinger")

	expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})

test("says that adding a photo needs a connection", async () => {
	const { session } = await renderForm()
	setApiReachable(false)
	await act(session.refresh)

	await pressByRole("button", ADD_LABEL)

	expect(screen.getByText(/Du trenger nett for å legge til bilder/)).toBeOnTheScreen()
	expect(screen.getByRole("button", { name: "Ta et bilde" })).toBeDisabled()
})
