import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SignInScreen } from "@/features/auth/SignInScreen";

export default function SignInRoute(): ReactElement {
  const { joinCode } = useLocalSearchParams<{ joinCode?: string }>();
  return <SignInScreen joinCode={joinCode} />;
}
