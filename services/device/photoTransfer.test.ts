import { photoTransfer } from "./photoTransfer"

const mockUpload = jest.fn()
const mockDelete = jest.fn()

jest.mock("expo-file-system", () => ({
	Paths: { cache: "cache" },
	File: jest.fn((uri) => ({ upload: (...args: unknown[]) => mockUpload(uri, ...args) })),
	Directory: jest.fn((parent, name) => ({
		exists: name === "ImagePicker",
		delete: () => mockDelete(`${parent}/${name}`),
	})),
}))

const request = new Request("http://localhost:8000/photos?clientId=1", {
	method: "POST",
	headers: { Authorization: "Bearer token" },
})

test("uploads the file with the request's URL, headers and signal", async () => {
	mockUpload.mockResolvedValue({ status: 201, body: "{}" })

	await photoTransfer.uploadFile("file:///a.jpg", request, jest.fn())

	expect(mockUpload).toHaveBeenLastCalledWith(
		"file:///a.jpg",
		request.url,
		expect.objectContaining({ headers: { authorization: "Bearer token" }, signal: request.signal }),
	)
})

test("returns the status and body of a rejected upload", async () => {
	mockUpload.mockResolvedValue({ status: 422, body: '{"code":"invalid_image"}' })

	const response = await photoTransfer.uploadFile("file:///a.jpg", request, jest.fn())

	expect(response.status).toBe(422)
	expect(await response.json()).toEqual({ code: "invalid_image" })
})

test("reports progress as a fraction", async () => {
	mockUpload.mockImplementation(async (_uri, _url, { onProgress }) => {
		onProgress({ bytesSent: 50, totalBytes: 200 })
		return { status: 201, body: "{}" }
	})
	const handleProgress = jest.fn()

	await photoTransfer.uploadFile("file:///a.jpg", request, handleProgress)

	expect(handleProgress).toHaveBeenCalledWith(0.25)
})

test("deletes the temporary directories that exist", async () => {
	await photoTransfer.deleteTemporaryFiles()

	expect(mockDelete.mock.calls).toEqual([["cache/ImagePicker"]])
})
