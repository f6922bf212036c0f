import { randomUUID } from "expo-crypto"
import type { Database } from "@/services/database/database"
import { getValue, setValue } from "@/services/database/values"

const STATE_KEY = "deviceId"

export function getDeviceId(database: Database): Promise<string> {
	return database.write(async (transaction) => {
		const deviceId =
			(await getValue<string>(transaction, "device_state", STATE_KEY)) ?? randomUUID()
		await setValue(transaction, "device_state", STATE_KEY, deviceId)
		return deviceId
	})
}
