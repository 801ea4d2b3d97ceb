import type { GameFields } from "@palmares/api-schema";
import {
  createCustomGame,
  getMatchDay,
  getRecentGames,
  indexById,
  type LeagueReplay,
  MAX_GAME_NAME_LENGTH,
  resolveLeagueGame,
  searchGames,
  sortExactTitlesFirst,
} from "@palmares/core";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Dices from "lucide-react-native/icons/dices";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormatter } from "@/i18n/format";
import { createThemedStyles, RADIUS } from "@/theme";
import { EmptyState } from "@/ui/EmptyState";
import { GameTile } from "@/ui/GameTile";
import { Icon } from "@/ui/Icon";
import { Column } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { LoadingState } from "@/ui/LoadingState";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

import { useCatalogueSearch } from "./useCatalogueSearch";

const MAX_LEAGUE_GAME_COUNT = 12;
const TILE_SIZE = 44;

interface GameListProps {
  replay: LeagueReplay;
  /** `game` is the league's own record when it has one; otherwise the caller must save it. */
  onSelect(game: GameFields): void;
}

export function GameSearch({ replay, onSelect }: GameListProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const query = text.trim();
  const search = useCatalogueSearch(query);
  return (
    <>
      <TextField
        label={t("games.search")}
        placeholder={t("games.placeholder")}
        value={text}
        maxLength={MAX_GAME_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        hint={query !== "" && search.status === "idle" ? t("games.shortQuery") : undefined}
        onChangeText={setText}
        onSubmitEditing={search.searchNow}
      />
      {query === "" ? (
        <RecentGames replay={replay} onSelect={onSelect} />
      ) : (
        <SearchResults replay={replay} query={query} search={search} onSelect={onSelect} />
      )}
    </>
  );
}

function RecentGames({ replay, onSelect }: GameListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const recentGames = getRecentGames(replay).slice(0, MAX_LEAGUE_GAME_COUNT);
  if (recentGames.length === 0) {
    return (
      <EmptyState icon={Dices} title={t("games.emptyTitle")} message={t("games.emptyMessage")} />
    );
  }
  return (
    <Section title={t("games.recent")}>
      {recentGames.map(({ game, playCount, lastMatch }) => (
        <ListRow
          key={game.id}
          title={game.name}
          subtitle={t("games.lastPlayed", {
            matches: t("common.matchCount", { count: playCount }),
            day: formatDay(getMatchDay(lastMatch), "short"),
          })}
          leading={<GameTile game={game} size={TILE_SIZE} />}
          onPress={() => onSelect(game)}
        />
      ))}
    </Section>
  );
}

interface SearchResultsProps extends GameListProps {
  query: string;
  search: ReturnType<typeof useCatalogueSearch>;
}

function SearchResults({ replay, query, search, onSelect }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const leagueGames = searchGames(replay.records.games, query).slice(0, MAX_LEAGUE_GAME_COUNT);
  const catalogueGames = search.games.map((game) => resolveLeagueGame(replay, game));
  const gamesById = indexById([...leagueGames, ...catalogueGames]);
  const games = sortExactTitlesFirst([...gamesById.values()], query);

  function describeGame({ id, year }: GameFields): string | undefined {
    const parts = [year, replay.gamesById.has(id) && t("games.inLeague")];
    return parts.filter(Boolean).join(" · ") || undefined;
  }

  return (
    <Column gap={3}>
      {search.status === "unavailable" && (
        <Notice
          icon={CloudOff}
          message={t("games.offline")}
          action={{ label: t("common.retry"), onPress: search.searchNow }}
        />
      )}
      {search.status === "loaded" && games.length === 0 && (
        <Notice message={t("games.noResults")} />
      )}
      <Column>
        {games.map((game) => (
          <ListRow
            key={game.id}
            title={game.name}
            subtitle={describeGame(game)}
            leading={<GameTile game={game} size={TILE_SIZE} />}
            onPress={() => onSelect(game)}
          />
        ))}
        <ListRow
          title={t("games.custom", { name: query })}
          subtitle={t("games.customDescription")}
          leading={
            <View style={styles.customTile}>
              <Icon icon={Plus} />
            </View>
          }
          onPress={() => onSelect(resolveLeagueGame(replay, createCustomGame(query)))}
        />
      </Column>
      {search.status === "loading" && <LoadingState message={t("games.searching")} />}
      {search.attribution !== null && catalogueGames.length > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {search.attribution}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  customTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.accent,
  },
}));
