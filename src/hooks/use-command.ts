import { createContext, use, useRef, useState } from 'react';

import { requireValue } from '@/model/errors';
import type { WorkflowContext } from '@/workflows/context';

import { showErrorToast } from './toast';

export const WorkshopContext = createContext<WorkflowContext | null>(null);

export function useWorkshop(): WorkflowContext {
  return requireValue(use(WorkshopContext), 'WorkshopContext provider');
}

interface TaskRunner<Argument> {
  /** Ignores a call while an earlier one is running, and shows a failure as a toast. */
  runTask: (task: (argument: Argument) => Promise<unknown>) => void;
  isRunning: boolean;
}

export function useTaskRunner<Argument>(argument: Argument): TaskRunner<Argument> {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  function runTask(task: (argument: Argument) => Promise<unknown>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void task(argument)
      .catch(showErrorToast)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }
  return { runTask, isRunning };
}

export function useCommand(): TaskRunner<WorkflowContext> {
  return useTaskRunner(useWorkshop());
}
