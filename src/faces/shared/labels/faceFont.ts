import { useQuery } from '@tanstack/react-query';
import { isLoaded, loadAsync } from 'expo-font';

import type { ClockFace } from '../../clockFace';

export async function loadFaceFont({ labelStyle: { font } }: ClockFace): Promise<void> {
  if (font !== undefined) {
    await loadAsync({ [font.family]: font.source });
  }
}

/** Loads the label font of `face` on first use. The query client logs a failure. */
export function useIsFaceFontLoaded(face: ClockFace): boolean {
  const { font } = face.labelStyle;
  const isAvailable = font === undefined || isLoaded(font.family);
  const { isSuccess } = useQuery({
    queryKey: ['faceFont', face.id],
    queryFn: () => loadFaceFont(face).then(() => true),
    enabled: !isAvailable,
  });
  return isAvailable || isSuccess;
}
