import { useEffect, useRef, useState } from 'react';

import type { ReportProgress } from '../domain/backup/backup';
import { createYieldPoint } from './createYieldPoint';
import { useServices } from './useAppRuntime';
import { useKeepAwake } from './useKeepAwake';

class TaskCanceledError extends Error {}

/** Runs one long task at a time with progress. Unmounting cancels it. */
export function useProgressTask() {
  const { timeSource } = useServices();
  /** Null while no task runs. */
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  // The system suspends the app when the screen locks.
  useKeepAwake(progress !== null);

  /** Resolves to null when the task is canceled, and when another task is running. */
  async function runTask<Result>(
    task: (reportProgress: ReportProgress) => Promise<Result>,
  ): Promise<Result | null> {
    if (controllerRef.current !== null) {
      return null;
    }
    const controller = new AbortController();
    const yieldToEventLoop = createYieldPoint(timeSource);
    controllerRef.current = controller;
    setProgress(0);
    try {
      return await task(async (fraction) => {
        // Whole percents limit a task to 100 renders.
        setProgress(Math.round(fraction * 100) / 100);
        await yieldToEventLoop();
        if (controller.signal.aborted) throw new TaskCanceledError();
      });
    } catch (error) {
      if (error instanceof TaskCanceledError) return null;
      throw error;
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
