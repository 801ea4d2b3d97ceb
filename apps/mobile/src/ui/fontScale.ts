import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

/** False for a subtree that becomes an image, which must not depend on the sender's text size. */
export const FontScalingContext = createContext(true);

/** The factor by which the system's text size setting scales text here. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return use(FontScalingContext) ? fontScale : 1;
}
