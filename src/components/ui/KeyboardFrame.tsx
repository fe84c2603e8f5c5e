import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";

export type KeyboardFrameProps = { children: ReactNode };

/** Keeps its content above the keyboard, wherever in the window it begins. */
export function KeyboardFrame({ children }: KeyboardFrameProps): ReactElement {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View ref={frame} style={styles.fill} onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
