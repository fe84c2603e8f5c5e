import { Linking, type TextProps } from "react-native";
import { reportAs } from "@/offline/reportError";

/** Makes a `Text` open this address in the app that the phone has for it. */
export function outsideLink(href: string): TextProps {
  return { role: "link", onPress: () => void Linking.openURL(href).catch(reportAs("opening a link")) };
}
