import { useEffect, type ReactElement, type ReactNode } from "react";
import { announce } from "@/platform/announce";
import { Column } from "./Column";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

export type FieldProps = {
  label?: string;
  hint?: string;
  error?: string;
  counter?: string;
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  children?: ReactNode;
};

/** A control with its label above, and its hint or error below. */
export function Field({ label, hint, error, counter, noteId, children }: FieldProps): ReactElement {
  useEffect(() => {
    if (error) announce(error);
  }, [error]);

  return (
    <Column gap="sm">
      {!!label && <Text variant="label">{label}</Text>}
      {children}
      {!!(error || hint || counter) && (
        <Row top id={noteId}>
          {!!error && <Icon name="error" size="medium" ink="danger" />}
          <Column grow>
            {error ? (
              <Text key="error" role="alert" aria-live="assertive" variant="detail" ink="danger">
                {error}
              </Text>
            ) : (
              <Text variant="detail" ink="faint">
                {hint}
              </Text>
            )}
          </Column>
          {!!counter && (
            <Text variant="detail" ink="faint">
              {counter}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}
