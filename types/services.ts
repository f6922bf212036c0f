import type { ComponentType } from "react"
import type { DatePickerProps } from "@/components/ui/NativeDatePicker"
import type { Direction } from "@/lib/languages"
import type { Session } from "@/services/session/session"
import type { SchoolRecord } from "./api"
import type { DeviceCalendar } from "./deviceCalendar"
import type { FileSharing } from "./fileSharing"
import type { NotificationScheduler, PushGateway } from "./notifications"
import type { PhotoTransfer } from "./photoTransfer"

export interface SecureStorage {
	getItem: (key: string) => Promise<string | null>
	setItem: (key: string, value: string) => Promise<void>
	deleteItem: (key: string) => Promise<void>
}

export type SqlValue = string | number | null

export interface SqlConnection {
	execAsync(sql: string): Promise<void>
	runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>
	getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>
	closeAsync(): Promise<void>
}

export interface SqlDriver {
	openDatabase: (name: string, encryptionKey: string) => Promise<SqlConnection>
	/** Succeeds also when the database does not exist. */
	deleteDatabase: (name: string) => Promise<void>
}

export type BundledSchool = Omit<SchoolRecord, "minGrade" | "maxGrade"> & Partial<SchoolRecord>

/** What the app needs from the device. The entry file passes an implementation to `App`. */
export interface AppServices {
	apiUrl: string
	secureStorage: SecureStorage
	sqlDriver: SqlDriver
	loadBundledRegister: () => Promise<BundledSchool[]>
	DatePicker: ComponentType<DatePickerProps>
	/** Reloads the app on a phone if `direction` differs from the current one. */
	setLayoutDirection: (direction: Direction) => Promise<void>
	deviceCalendar: DeviceCalendar
	fileSharing: FileSharing
	photoTransfer: PhotoTransfer
	notificationScheduler: NotificationScheduler
	createPushGateway: (session: Session) => PushGateway
}
