import { useMutation, useQuery } from '@tanstack/react-query';

import type { TimeControl } from '../domain/time-control/timeControl';
import {
  deleteTimeControl,
  listTimeControls,
  saveTimeControl,
} from '../storage/timeControlRepository';
import { useAppRuntime } from './useAppRuntime';

const queryKey = ['timeControls'];

export function useCustomControlsQuery() {
  const { database } = useAppRuntime();
  return useQuery({ queryKey, queryFn: () => listTimeControls(database) });
}

export function useSaveControlMutation() {
  const { database, queryClient } = useAppRuntime();
  return useMutation({
    mutationFn: (control: TimeControl) => saveTimeControl(database, control),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

export function useDeleteControlMutation() {
  const { database, queryClient } = useAppRuntime();
  return useMutation({
    mutationFn: (controlId: string) => deleteTimeControl(database, controlId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}
