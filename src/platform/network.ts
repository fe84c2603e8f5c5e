import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo";

/** Reports each change of link. It is only a hint: whether our server answers is for the connection to find out. */
export function watchNetwork(serverUrl: string, onChange: (link: { cellular: boolean }) => void): void {
  // Left alone, NetInfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: "HEAD",
    useNativeReachability: false,
  });
  NetInfo.addEventListener((state) => onChange({ cellular: state.type === NetInfoStateType.cellular }));
}
