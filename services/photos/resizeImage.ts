import { ImageManipulator, SaveFormat } from "expo-image-manipulator"

const MAX_LONG_EDGE = 2000
const JPEG_QUALITY = 0.8

/** Writes an upright JPEG copy whose long edge is at most 2000 pixels, and returns its URI. */
export async function resizeImage(uri: string): Promise<string> {
	const context = ImageManipulator.manipulate(uri)
	// The decoded image has its EXIF orientation applied, which the picker's dimensions may not.
	const original = await context.renderAsync()
	const { width, height } = original
	if (Math.max(width, height) > MAX_LONG_EDGE) {
		context.resize(width > height ? { width: MAX_LONG_EDGE } : { height: MAX_LONG_EDGE })
	}
	const resized = await context.renderAsync()
	const file = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })

	// A decoded photo takes about 50 MB of native memory until it is released.
	for (const sharedObject of [context, original, resized]) sharedObject.release()
	return file.uri
}
