import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { fileSharing } from "./fileSharing"

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

const REMOTE_FILE = {
	url: "http://localhost:8000/me/export",
	headers: { Authorization: "Bearer token" },
	name: "ransel.zip",
	mimeType: "application/zip",
}

const getLocalFile = () => new File(Paths.cache, "FileSharing", REMOTE_FILE.name)
const downloadFile = jest.spyOn(File, "downloadFileAsync")

beforeEach(() => jest.clearAllMocks())

test("downloads with the given headers", async () => {
	await fileSharing.shareRemoteFile(REMOTE_FILE)

	expect(downloadFile).toHaveBeenCalledWith(REMOTE_FILE.url, expect.any(File), {
		headers: REMOTE_FILE.headers,
	})
})

test("keeps the file for the receiving app after the share sheet closes", async () => {
	await fileSharing.shareRemoteFile(REMOTE_FILE)

	expect(shareAsync).toHaveBeenCalledWith(getLocalFile().uri, { mimeType: "application/zip" })
	expect(getLocalFile().exists).toBe(true)
})

test("deleteTemporaryFiles deletes the shared file", async () => {
	await fileSharing.shareRemoteFile(REMOTE_FILE)

	await fileSharing.deleteTemporaryFiles()

	expect(getLocalFile().exists).toBe(false)
})

test("deletes a partial download without sharing it", async () => {
	downloadFile.mockImplementationOnce(async () => {
		getLocalFile().create()
		throw new Error("The connection was reset.")
	})

	await expect(fileSharing.shareRemoteFile(REMOTE_FILE)).rejects.toThrow("connection was reset")

	expect(shareAsync).not.toHaveBeenCalled()
	expect(getLocalFile().exists).toBe(false)
})
