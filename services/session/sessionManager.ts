import { memoize, noop, once } from "es-toolkit"
import { Store } from "@/helpers/observable"
import type { Database } from "@/services/database/database"
import { getEntity, storeEntities } from "@/services/database/entities"
import { listPendingWrites } from "@/services/database/pendingWrites"
import { clearServerData, getSyncState } from "@/services/database/syncState"
import { deleteUserDatabase, openUserDatabase } from "@/services/database/userDatabase"
import type { SignInResult } from "@/types/api"
import type { AppServices } from "@/types/services"
import { clearDeviceData } from "./deviceCleanup"
import { loadProfileLanguage } from "./profileLanguage"
import { Session } from "./session"

const STORAGE_KEY = "session"

interface StoredSession {
	userId: string
	token: string
}

export class SessionManager {
	/** Undefined until `restoreSession` has ended, and null while signed out. */
	readonly session = new Store<Session | null | undefined>(undefined)
	private cleanup: Promise<unknown> = Promise.resolve()

	constructor(private readonly services: AppServices) {}

	/** Opens the stored session without the network. */
	readonly restoreSession = once(async (): Promise<void> => {
		// Android's keystore can fail to decrypt a value. Signing in again replaces it.
		this.session.setValue(await this.loadStoredSession().catch(() => null))
	})

	readonly signIn = async ({ token, profile }: SignInResult): Promise<void> => {
		await this.cleanup.catch(noop)
		const database = await openUserDatabase(this.services, profile.id)
		await database.write((transaction) => storeEntities(transaction, [profile]))

		const storedSession: StoredSession = { userId: profile.id, token }
		await this.services.secureStorage.setItem(STORAGE_KEY, JSON.stringify(storedSession))
		this.session.setValue(await this.createSession({ token, profile }, database))
	}

	/** Erases everything of the user's from the device, queued writes included. */
	readonly signOut = async (): Promise<void> => {
		const session = this.session.getValue()
		if (!session) return

		// Signing out must work offline, and the device forgets the token in any case.
		session.api.DELETE("/auth/session").catch(noop)
		await this.endSession(session, async () => {
			await session.database.close()
			await deleteUserDatabase(this.services, session.userId)
		})
	}

	/** For a deleted account, whose session a 401 may have ended without deleting its database. */
	readonly eraseUser = async (userId: string): Promise<void> => {
		await this.signOut()
		await this.cleanup.catch(noop)
		await deleteUserDatabase(this.services, userId)
	}

	/** Keeps the user's queued writes, drafts and reminders until the same user signs in again. */
	private expireSession(session: Session): Promise<void> {
		return this.endSession(session, () =>
			Promise.all([session.database.write(clearServerData), session.database.close()]),
		)
	}

	private async endSession(session: Session, closeDatabase: () => Promise<unknown>): Promise<void> {
		if (this.session.getValue() !== session) return
		session.stop()
		this.session.setValue(null)
		this.cleanup = this.services.secureStorage
			.deleteItem(STORAGE_KEY)
			.finally(closeDatabase)
			.finally(() => clearDeviceData(this.services))
		await this.cleanup
	}

	private async loadStoredSession(): Promise<Session | null> {
		const json = await this.services.secureStorage.getItem(STORAGE_KEY)
		if (!json) return null

		const { userId, token }: StoredSession = JSON.parse(json)
		const database = await openUserDatabase(this.services, userId)
		const profile = await database.read((reader) => getEntity(reader, "profile", userId))
		if (profile) {
			await loadProfileLanguage(database, userId)
			return this.createSession({ token, profile }, database)
		}

		// The iOS keychain survives an uninstall, so this token is from an earlier installation.
		await this.services.secureStorage.deleteItem(STORAGE_KEY)
		await database.close()
		await deleteUserDatabase(this.services, userId)
		return null
	}

	private async createSession(credentials: SignInResult, database: Database): Promise<Session> {
		const [{ hasSnapshot }, pendingWrites] = await Promise.all([
			database.read(getSyncState),
			database.read(listPendingWrites),
		])
		const session: Session = new Session({
			...credentials,
			apiUrl: this.services.apiUrl,
			database,
			hasSnapshot,
			pendingWrites,
			onUnauthorized: () => void this.expireSession(session),
		})
		return session
	}
}

/** The app and its background tasks share one manager, and thereby one database connection. */
export const getSessionManager = memoize((services: AppServices) => new SessionManager(services))
