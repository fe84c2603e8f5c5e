import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { AlertPill, Button, type ButtonProps } from "@/components/ui";
import type { InterestsForm } from "@/hooks/onboarding/useInterestsForm";

export type InterestsFooterProps = ButtonProps & { form: InterestsForm };

/** The list of areas can be longer than the screen, so its error stands by the button. */
export function InterestsFooter({ form, ...button }: InterestsFooterProps): ReactElement {
  const { errors } = useFormState({ control: form.control });
  const error = errors.areaIds?.message ?? errors.root?.message;
  return (
    <>
      {!!error && <AlertPill tone="danger" message={error} />}
      <Button {...button} />
    </>
  );
}
