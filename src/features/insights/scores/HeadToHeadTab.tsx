import { StyleSheet, View } from 'react-native';

import { describeOpponent, describeOpponents } from '../../../reports/insights/scoreDescriptions';
import { useOpponentsQuery } from '../../../state/coaching/insightsQueries';
import { useTextContext } from '../../../ui/charts/useGameText';
import { AppText } from '../../../ui/primitives/AppText';
import { QueryContent } from '../../../ui/screen/QueryContent';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS } from '../../../ui/theme/tokens';
import { EmptyTab } from '../EmptyTab';
import { TabScrollView } from '../TabScrollView';
import { ScoreList } from './ScoreList';
import { ScoreRow } from './ScoreRow';

const AVATAR_SIZE = 44;

function Avatar({ name }: { name: string }) {
  const { colors } = useTheme();
  const [initial] = name.toUpperCase();
  return (
    <View style={[styles.avatar, { backgroundColor: colors.surfaceMuted }]}>
      <AppText variant="title" align="center" allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

export function HeadToHeadTab({ playerKey }: { playerKey: string }) {
  const context = useTextContext();
  const query = useOpponentsQuery(playerKey);
  return (
    <QueryContent query={query}>
      {(records) =>
        records.length === 0 ? (
          <TabScrollView>
            <EmptyTab tab="headToHead" />
          </TabScrollView>
        ) : (
          <ScoreList
            headline={describeOpponents(context, records)}
            items={records}
            getKey={(record) => record.opponentKey}
            renderRow={(record) => (
              <ScoreRow
                line={describeOpponent(context, record, playerKey)}
                leading={<Avatar name={record.name} />}
              />
            )}
          />
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
