import { type Href, useNavigation, useRouter } from "expo-router";

/** Returns to the previous screen, or to `fallbackHref` when a link opened this one directly. */
export function useGoBack(fallbackHref: Href): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return () => {
    // A screen still takes taps while it slides away, and a second one would remove its parent.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  };
}
