import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/Button";

export function SignInButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return <Button label={t("auth.welcome.signIn")} onPress={() => router.navigate("/sign-in")} />;
}
