import { auth } from "./auth";
import { championships } from "./championships";
import { common } from "./common";
import { errors } from "./errors";
import { games } from "./games";
import { importExport } from "./importExport";
import { leagues } from "./leagues";
import { matches } from "./matches";
import { members } from "./members";
import { photos } from "./photos";
import { players } from "./players";
import { settings } from "./settings";
import { shareCards } from "./shareCards";
import { standings } from "./standings";
import { sync } from "./sync";
import { tools } from "./tools";

export const en = {
  auth,
  championships,
  common,
  errors,
  games,
  importExport,
  leagues,
  matches,
  members,
  photos,
  players,
  settings,
  shareCards,
  standings,
  sync,
  tools,
};
