import { type ReactElement, useState } from "react";

import { NotFoundScreen } from "@/features/navigation/NotFoundScreen";

import { LiveChampionshipScreen } from "./detail/LiveChampionshipScreen";
import { CelebrationScreen } from "./seasons/CelebrationScreen";
import { SeasonScreen } from "./seasons/SeasonScreen";
import { useChampionship } from "./useChampionship";

/** Whoever has the championship open when it finishes, on any device, gets the celebration. */
export function ChampionshipScreen({ championshipId }: { championshipId: string }): ReactElement {
  const championship = useChampionship(championshipId);
  const [isCelebrationDue, setIsCelebrationDue] = useState(false);
  if (!championship) return <NotFoundScreen />;

  if (championship.status !== "finished") {
    if (!isCelebrationDue) setIsCelebrationDue(true);
    return <LiveChampionshipScreen championship={championship} />;
  }
  if (isCelebrationDue) {
    return <CelebrationScreen season={championship} onDone={() => setIsCelebrationDue(false)} />;
  }
  return <SeasonScreen season={championship} />;
}
