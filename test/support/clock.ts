/** Sets the time that `Date` reports for the rest of the test. Timers stay real. */
export function setCurrentTime(time: string) {
	jest.useFakeTimers({
		now: new Date(time),
		advanceTimers: true,
		doNotFake: [
			"cancelAnimationFrame",
			"clearImmediate",
			"clearInterval",
			"clearTimeout",
			"nextTick",
			"performance",
			"queueMicrotask",
			"requestAnimationFrame",
			"setImmediate",
			"setInterval",
			"setTimeout",
		],
	})
}

afterEach(() => jest.useRealTimers())
