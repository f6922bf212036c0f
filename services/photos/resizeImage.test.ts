import { ImageManipulator } from "expo-image-manipulator"
import { resizeImage } from "./resizeImage"

jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg" },
}))

function mockDecodedImage(width: number, height: number) {
	const saveAsync = jest.fn(async () => ({ uri: "file:///resized.jpg" }))
	const image = { width, height, saveAsync, release: jest.fn() }
	const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() }
	;(ImageManipulator.manipulate as jest.Mock).mockReturnValue(context)
	return { resize: context.resize, saveAsync }
}

// A 4032 × 3024 file with EXIF orientation 6 decodes as 3024 × 4032.
test.each([
	[4032, 3024, { width: 2000 }],
	[3024, 4032, { height: 2000 }],
])("resizes an image that decodes as %i × %i to %j", async (width, height, expected) => {
	const { resize } = mockDecodedImage(width, height)

	await resizeImage("file:///photo.jpg")

	expect(resize).toHaveBeenCalledWith(expected)
})

test("converts a small HEIC file to JPEG without enlarging it", async () => {
	const { resize, saveAsync } = mockDecodedImage(800, 600)

	await expect(resizeImage("file:///photo.heic")).resolves.toBe("file:///resized.jpg")

	expect(resize).not.toHaveBeenCalled()
	expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }))
})
