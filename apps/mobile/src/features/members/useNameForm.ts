import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { createPlayerNameSchema } from "./playerNameSchema";

/** A form whose only field is a person's name. */
export function useNameForm(initialName = ""): UseFormReturn<{ name: string }> {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(z.object({ name: createPlayerNameSchema(t) })),
    defaultValues: { name: initialName },
  });
}
