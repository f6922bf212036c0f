/** `npm run build` generates the file. */
declare module "*/register.txt" {
	const assetId: number
	export default assetId
}
