const FIRST_DELAY_MS = 500
const MAX_DELAY_MS = 15_000

/** Schedules retries with exponential backoff. Jitter spreads out clients after an outage. */
export class Backoff {
	private attemptCount = 0
	private timer: ReturnType<typeof setTimeout> | undefined

	scheduleRetry(retry: () => void): void {
		const delayMs = Math.min(FIRST_DELAY_MS * 2 ** this.attemptCount, MAX_DELAY_MS)
		this.attemptCount += 1
		this.cancelRetry()
		this.timer = setTimeout(retry, delayMs * (0.5 + Math.random() / 2))
	}

	cancelRetry(): void {
		clearTimeout(this.timer)
	}

	resetDelay(): void {
		this.attemptCount = 0
	}
}
