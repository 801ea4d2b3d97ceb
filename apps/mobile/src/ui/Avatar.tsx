import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { fonts, identityTextColor } from "@/theme";

interface AvatarProps {
  name: string;
  color: string;
  size?: number;
  imageUri?: string | null;
}

/** Decorative: the name must also appear as text or in a label beside it. */
export function Avatar({ name, color, size = 36, imageUri }: AvatarProps): ReactElement {
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: color };
  const fontSize = { fontSize: size * 0.46 };
  const [initial = ""] = name.trim();
  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      <Text allowFontScaling={false} style={[styles.initial, fontSize]}>
        {initial.toUpperCase()}
      </Text>
      {imageUri ? (
        <Image source={imageUri} recyclingKey={imageUri} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  initial: { fontFamily: fonts.serif, color: identityTextColor },
});
