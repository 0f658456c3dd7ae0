import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { serializeSideFilter } from '../../domain/coaching/sideFilter';
import type { GameSelection } from '../../reports/insights/insightContent';
import { Touchable } from '../primitives/Touchable';

interface GamesLinkProps {
  /** The text alternative of `children`. */
  label: string;
  /** Null when there are no games to open. */
  selection: GameSelection | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** `useLocalSearchParams` decodes each value a second time, which would corrupt a name with `%`. */
function buildRouteParams({ title, filter }: GameSelection) {
  return {
    title: title.replaceAll('%', '%25'),
    filter: serializeSideFilter(filter).replaceAll('%', '%25'),
  };
}

/** Makes a figure open the list of the games behind it. */
export function GamesLink({ label, selection, ...props }: GamesLinkProps) {
  const router = useRouter();
  if (selection === null) {
    return <View accessible role="img" aria-label={label} {...props} />;
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() =>
        router.navigate({ pathname: '/insight-games', params: buildRouteParams(selection) })
      }
      {...props}
    />
  );
}
