import type { Meta, StoryObj } from "@storybook/react-native";
import type { ReactElement } from "react";
import { action } from "storybook/actions";
import { signInStartSchema } from "@/domain/schemas/accounts";
import { useZodForm } from "@/hooks/forms/useZodForm";
import { Button } from "./Button";
import { Column } from "./Column";
import { FormTextField } from "./FormTextField";

function CheckedForm(): ReactElement {
  const form = useZodForm(signInStartSchema, { email: "" });
  return (
    <Column>
      <FormTextField control={form.control} name="email" label="E-mail" />
      <Button label="Check" onPress={() => void form.handleSubmit(action("submit"))()} />
    </Column>
  );
}

export default { title: "Kit/FormTextField", component: CheckedForm } satisfies Meta<typeof CheckedForm>;

export const Default: StoryObj<typeof CheckedForm> = {};
