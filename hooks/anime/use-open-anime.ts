import { useRouter } from "expo-router";

export function useOpenAnime(): (malId: number) => void {
  const router = useRouter();
  return (malId) => router.navigate({ pathname: "/anime/[malId]", params: { malId } });
}
