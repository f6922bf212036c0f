import NetInfo from "@react-native-community/netinfo"

/** Reports whether the API can be reached. Returns a function that unsubscribes. */
export function watchConnectivity(
	apiUrl: string,
	onChange: (isOnline: boolean) => void,
): () => void {
	// NetInfo's default is to probe a Google host.
	NetInfo.configure({
		reachabilityUrl: `${apiUrl}/health`,
		reachabilityTest: async (response) => response.ok,
		useNativeReachability: false,
	})

	return NetInfo.addEventListener(({ isInternetReachable }) => {
		if (typeof isInternetReachable === "boolean") onChange(isInternetReachable)
	})
}
