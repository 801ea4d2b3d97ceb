import { DEMO_GAMES, type DemoGameName } from "./demoGames";

export type MemberName = "Marta" | "Diego" | "Priya";

export interface DemoRound {
  name: string;
  game?: DemoGameName;
  /** The game night on which the round was played, counted back from the latest (0). */
  nightsAgo?: number;
  isClosed?: boolean;
}

export interface DemoChampionship {
  name: string;
  status: "draft" | "active" | "finished";
  countedRoundLimit?: number;
  rounds: DemoRound[];
}

export interface DemoLeague {
  name: string;
  description: string;
  randomSeed: number;
  owner: MemberName;
  otherMembers: MemberName[];
  guests: string[];
  games: DemoGameName[];
  nightCount: number;
  nightIntervalDays: number;
  /** Days between the latest game night and last week's Friday. */
  lastNightOffsetDays: number;
  startHour: number;
  maxMatchesPerNight: number;
  championships: DemoChampionship[];
}

/** `skill` is in standard deviations of one match's luck; `attendance` is a probability. */
export const PLAYER_PROFILES: Record<string, { skill: number; attendance: number }> = {
  Marta: { skill: 0.8, attendance: 0.9 },
  Diego: { skill: 0.55, attendance: 0.9 },
  Priya: { skill: 0.25, attendance: 0.75 },
  Tom: { skill: -0.2, attendance: 0.8 },
  Lucía: { skill: 0, attendance: 0.55 },
  Sam: { skill: -0.55, attendance: 0.5 },
  Noor: { skill: 0.1, attendance: 0.4 },
  Kenji: { skill: 1.2, attendance: 0.8 },
  Rosa: { skill: 1, attendance: 0.9 },
};

export const FRIDAY_CREW: DemoLeague = {
  name: "Friday Crew",
  description: "Every Friday at Marta's. Last place brings dessert.",
  randomSeed: 58,
  owner: "Marta",
  otherMembers: ["Diego", "Priya"],
  guests: ["Tom", "Lucía", "Sam", "Noor"],
  games: Object.keys(DEMO_GAMES) as DemoGameName[],
  nightCount: 50,
  nightIntervalDays: 7,
  lastNightOffsetDays: 0,
  startHour: 19,
  maxMatchesPerNight: 3,
  championships: [
    {
      name: "Autumn Cup",
      status: "finished",
      rounds: [
        { name: "Back from holidays", game: "Catan", nightsAgo: 16, isClosed: true },
        { name: "All aboard", game: "Ticket to Ride", nightsAgo: 14, isClosed: true },
        { name: "Ancient world", game: "7 Wonders", nightsAgo: 12, isClosed: true },
        { name: "Red planet", game: "Terraforming Mars", nightsAgo: 10, isClosed: true },
        { name: "Tiles and towns", game: "Carcassonne", nightsAgo: 8, isClosed: true },
        { name: "Grand final", game: "Catan", nightsAgo: 6, isClosed: true },
      ],
    },
    {
      name: "Winter Cup",
      status: "active",
      rounds: [
        { name: "Opening night", game: "Azul", nightsAgo: 3, isClosed: true },
        { name: "Heavy week", game: "Brass: Birmingham", nightsAgo: 2, isClosed: true },
        { name: "Birds", game: "Wingspan", nightsAgo: 0 },
        { name: "Wild card" },
        { name: "Grand final", game: "7 Wonders" },
      ],
    },
    {
      name: "Spring Open",
      status: "draft",
      countedRoundLimit: 3,
      rounds: [
        { name: "First shoots", game: "Cascadia" },
        { name: "Host's choice" },
        { name: "Road trip", game: "Ticket to Ride" },
        { name: "Grand final" },
      ],
    },
  ],
};

export const OFFICE_LUNCH: DemoLeague = {
  name: "Office Lunch",
  description: "Anything that fits in the lunch break.",
  randomSeed: 3,
  owner: "Priya",
  otherMembers: ["Marta"],
  guests: ["Kenji", "Noor", "Olu", "Hannah", "Bea"],
  games: ["Azul", "No Thanks!", "7 Wonders", "Codenames"],
  nightCount: 18,
  nightIntervalDays: 7,
  lastNightOffsetDays: 4,
  startHour: 13,
  maxMatchesPerNight: 1,
  championships: [],
};

export const FAMILIA: DemoLeague = {
  name: "Familia",
  description: "Sobremesa de los domingos.",
  randomSeed: 3,
  owner: "Marta",
  otherMembers: [],
  guests: ["Rosa", "Lucía", "Andrés", "Abuela Carmen"],
  games: ["Catan", "Carcassonne", "Ticket to Ride"],
  nightCount: 8,
  nightIntervalDays: 28,
  lastNightOffsetDays: 12,
  startHour: 16,
  maxMatchesPerNight: 2,
  championships: [],
};
