import { Redirect } from "expo-router";
import type { ReactElement } from "react";

import { useAccount } from "@/sync";

export default function IndexRoute(): ReactElement {
  return <Redirect href={useAccount().status === "signedOut" ? "/welcome" : "/leagues"} />;
}
