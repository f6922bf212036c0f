const timers = new Set<NodeJS.Timeout>()
const startTimer = globalThis.setTimeout

// SWR and toastify leave timers running after an unmount, which would outlive the test file.
Object.assign(globalThis, {
	setTimeout(callback: (...values: unknown[]) => void, delayMs?: number, ...values: unknown[]) {
		const timer = startTimer(callback, delayMs, ...values)
		timers.add(timer)
		return timer
	},
})

afterAll(() => timers.forEach(clearTimeout))
