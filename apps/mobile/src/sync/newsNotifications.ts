import type { TFunction } from "i18next";

import { createI18n, resolveLocale } from "@/i18n/createI18n";
import type { NotificationMessage, Services, Unsubscribe } from "@/services/types";
import { readPreferences } from "@/storage/preferences";

import type { News } from "./news";
import type { Session } from "./Session";
import type { DeviceMatch } from "./viewTypes";

function createMessage(news: News, t: TFunction): NotificationMessage {
  const { records, gamesById } = news.view;
  const title = records.league.name;
  const leagueUrl = `/league/${records.league.id}`;
  const describeMatch = (key: "match" | "conflict", match: DeviceMatch): NotificationMessage => ({
    title,
    body: t(`sync.news.${key}`, {
      game: gamesById.get(match.gameId)?.name ?? t("sync.unknownGame"),
    }),
    url: `${leagueUrl}/match/${match.id}`,
  });
  switch (news.kind) {
    case "conflict":
      return describeMatch("conflict", news.match);
    case "seasonFinished": {
      const { id, name } = news.championship;
      const body = t("sync.news.seasonFinished", { name });
      return { title, body, url: `${leagueUrl}/championship/${id}` };
    }
    case "matches": {
      const [match, ...others] = news.matches;
      if (match && others.length === 0) return describeMatch("match", match);
      const body = t("sync.news.matches", { matchCount: news.matches.length });
      return { title, body, url: `${leagueUrl}/matches` };
    }
  }
}

/** Sends the signed-in user a notification for each piece of news that sync brings. */
export function subscribeToNews(services: Services, session: Session): Unsubscribe {
  const { userId, isSyncEnabled } = session.options;
  // A notification that cannot be shown must not fail the sync that caused it.
  const ignoreFailure = (): void => undefined;

  function sendNews(news: News): void {
    const { language, isNotificationsEnabled } = readPreferences(services);
    if (!isNotificationsEnabled) return;
    const { t } = createI18n(resolveLocale(language, services.getLanguageTags()));
    services.pushSender.send(userId, createMessage(news, t)).catch(ignoreFailure);
  }

  if (isSyncEnabled) services.pushSender.register(userId).catch(ignoreFailure);
  session.engine.on("news", sendNews);
  return () => void session.engine.off("news", sendNews);
}
