import { type ApiSession, signIn } from "./apiClient";
import { FAMILIA, FRIDAY_CREW, type MemberName, OFFICE_LUNCH } from "./demoLeagues";
import { type DemoSessions, type SeededLeague, seedLeague } from "./seedLeague";

/** The top-level ids are those of "Friday Crew". */
export interface DemoSeed extends SeededLeague {
  sessions: DemoSessions;
  officeLunch: SeededLeague;
  familia: SeededLeague;
}

export function getDemoEmail(name: MemberName, emailSuffix = ""): string {
  return `${name.toLowerCase()}${emailSuffix}@example.com`;
}

/** Each `emailSuffix` has accounts of its own: "-a" signs in as marta-a@example.com. */
export async function seedDemoLeague(apiUrl: string, emailSuffix = ""): Promise<DemoSeed> {
  const signInMember = (displayName: MemberName): Promise<ApiSession> =>
    signIn(apiUrl, { email: getDemoEmail(displayName, emailSuffix), displayName });
  const sessions = {
    Marta: await signInMember("Marta"),
    Diego: await signInMember("Diego"),
    Priya: await signInMember("Priya"),
  };
  const now = new Date();
  return {
    ...(await seedLeague(FRIDAY_CREW, sessions, now)),
    sessions,
    officeLunch: await seedLeague(OFFICE_LUNCH, sessions, now),
    familia: await seedLeague(FAMILIA, sessions, now),
  };
}
