/** `npm run build` generates the file. */
declare module "@/assets/register.json" {
	const schools: import("./services").BundledSchool[]
	export default schools
}
