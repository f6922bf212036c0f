/** Returns a promise that the test resolves, to hold a response back. */
export function createDeferred() {
	let resolve = () => {}
	const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise))
	return { promise, resolve }
}
