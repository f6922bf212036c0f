/**
 * The browser's stack hides a covered screen with `display: none`, so each list in it measures its
 * rows as empty and mounts more. On a phone, a covered screen keeps its layout.
 */
export function preserveCoveredScreenLayout(): void {
	const style = document.createElement("style")
	style.textContent = `[aria-hidden="true"][style*="display: none"] {
		display: flex !important;
		content-visibility: hidden;
	}`
	document.head.append(style)
}
