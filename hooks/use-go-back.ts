import { useRouter } from "expo-router";

/** A screen that a link opened can have no history. Going back from it opens Discover. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
