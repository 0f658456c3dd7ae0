import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a memoized function that opens Game Detail. */
export function useOpenGame(): (gameId: string) => void {
  const router = useRouter();
  return useCallback(
    (gameId) => router.navigate({ pathname: '/games/[gameId]', params: { gameId } }),
    [router],
  );
}
