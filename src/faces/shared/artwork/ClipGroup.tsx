import { type ReactNode, useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

export function ClipGroup({ path, children }: { path: string; children: ReactNode }) {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}
