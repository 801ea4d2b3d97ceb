import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { fonts, getIdentityColor, identityTextColor, RADIUS } from "@/theme";

interface GameTileProps {
  game: { name: string; thumbnailUrl: string | null };
  size?: number;
}

function hashText(text: string): number {
  return [...text].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 65_521, 0);
}

function getMonogram(name: string): string {
  const [first = "", second = ""] = name.replace(/[\s"'¡¿(.:-]/g, "");
  return first.toUpperCase() + second.toLowerCase();
}

/** The game's thumbnail over a monogram, which shows while the image is missing or offline. */
export function GameTile({ game, size = 52 }: GameTileProps): ReactElement {
  const tile = {
    width: size,
    height: size,
    backgroundColor: getIdentityColor(hashText(game.name)),
  };
  const fontSize = { fontSize: size * 0.34 };
  return (
    <View aria-hidden style={[styles.tile, tile]}>
      <View style={styles.frame} />
      <Text allowFontScaling={false} style={[styles.monogram, fontSize]}>
        {getMonogram(game.name)}
      </Text>
      {game.thumbnailUrl ? (
        <Image
          source={game.thumbnailUrl}
          recyclingKey={game.thumbnailUrl}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
    overflow: "hidden",
  },
  frame: {
    ...StyleSheet.absoluteFill,
    margin: 3,
    borderWidth: 1,
    borderColor: identityTextColor,
    opacity: 0.4,
  },
  monogram: { fontFamily: fonts.display, color: identityTextColor },
});
