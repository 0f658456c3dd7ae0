import { useLocalSearchParams } from 'expo-router';

import { useCustomControlsQuery } from '../../state/timeControlQueries';
import { QueryContent } from '../../ui/screen/QueryContent';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { TimeControlEditor } from './TimeControlEditor';

export function TimeControlScreen() {
  const { controlId } = useLocalSearchParams<{ controlId?: string }>();
  const controlsQuery = useCustomControlsQuery();
  if (controlsQuery.data === undefined) {
    return (
      <Screen header={<StackHeader leaveAction="close" />}>
        <QueryContent query={controlsQuery}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return <TimeControlEditor control={controlsQuery.data.find(({ id }) => id === controlId)} />;
}
