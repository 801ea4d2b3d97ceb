import { type Href, useRouter } from "expo-router";

/** Returns to the previous screen, or to `fallbackHref` when a link opened this one directly. */
export function useGoBack(fallbackHref: Href): () => void {
  const router = useRouter();
  return () => {
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  };
}
