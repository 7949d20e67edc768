import { useRef, useState } from 'react';

export type ExclusiveTask = {
  isRunning: boolean;
  /** Does nothing while an earlier task is running. `onError` receives the task's rejection. */
  runTask(task: () => Promise<unknown>, onError: (error: unknown) => void): void;
};

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // A second press can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  function updateRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  return {
    isRunning,
    runTask: (task, onError) => {
      if (isRunningRef.current) return;
      updateRunning(true);
      void task()
        .catch(onError)
        .finally(() => updateRunning(false));
    },
  };
}
