import type { VerifyResponse } from "@palmares/api-schema";
import { useRouter } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";

import { useAccount, useAccountActions } from "@/sync";

import { CodeStep } from "./CodeStep";
import { DisplayNameStep } from "./DisplayNameStep";
import { EmailStep } from "./EmailStep";

/** `joinCode` is the invitation that led here, which opens again after the sign-in. */
export function SignInScreen({ joinCode }: { joinCode?: string }): ReactElement {
  const router = useRouter();
  const { status, user } = useAccount();
  const { signIn } = useAccountActions();
  const [email, setEmail] = useState(user?.authId ?? "");
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [unnamedSession, setUnnamedSession] = useState<VerifyResponse | null>(null);

  useEffect(() => {
    if (status !== "signedIn") return;
    if (joinCode === undefined) router.dismissTo("/leagues");
    else router.dismissTo(joinCode === "" ? "/join" : `/join/${joinCode}`);
  }, [joinCode, router, status]);

  async function acceptSession(session: VerifyResponse): Promise<void> {
    if (session.user.displayName === null) setUnnamedSession(session);
    else await signIn(session);
  }

  if (unnamedSession) {
    return (
      <DisplayNameStep
        token={unnamedSession.token}
        onSaved={(namedUser) => signIn({ ...unnamedSession, user: namedUser })}
      />
    );
  }
  if (isCodeSent) {
    return (
      <CodeStep email={email} onVerified={acceptSession} onBack={() => setIsCodeSent(false)} />
    );
  }
  return (
    <EmailStep
      initialEmail={email}
      isSessionExpired={status === "expired"}
      onCodeSent={(sentEmail) => {
        setEmail(sentEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
