import { fireEvent, screen } from "@testing-library/react-native"
import { Image } from "expo-image"
import { buildPhoto } from "@/test/factories/photos"
import { API_URL } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"

const photo = buildPhoto()

function listImageSources() {
	return screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source)
}

test("opens at the given photo", async () => {
	await renderScreen("Gallery", { params: { photos: [buildPhoto(), photo], initialIndex: 1 } })

	expect(screen.getByRole("heading", { name: "Bilde 2 av 2" })).toBeOnTheScreen()
})

test("downloads with the token, and caches under a key without it", async () => {
	const { session } = await renderScreen("Gallery", { params: { photos: [photo] } })

	const headers = { Authorization: `Bearer ${session.token}` }
	expect(listImageSources()).toEqual([
		{ uri: `${API_URL}/photos/${photo.id}/thumbnail`, headers, cacheKey: `${photo.id}-thumbnail` },
		{ uri: `${API_URL}/photos/${photo.id}`, headers, cacheKey: `${photo.id}-full` },
	])
})

test("keeps the thumbnail after a failed download, and retries on request", async () => {
	await renderScreen("Gallery", { params: { photos: [photo] } })

	fireEvent(screen.getByLabelText("Bilde 1 av 1"), "error", { nativeEvent: { error: "Offline" } })
	expect(listImageSources()).toMatchObject([{ cacheKey: `${photo.id}-thumbnail` }])
	fireEvent.press(screen.getByRole("button", { name: "Prøv igjen" }))

	expect(listImageSources()).toHaveLength(2)
})
