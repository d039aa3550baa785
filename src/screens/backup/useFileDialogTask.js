import { useRef, useState } from 'react';
import { useSheetStack } from '../../context/SheetContext';

/**
 * Returns `[runTask, isRunning]` for a `task` that opens a system file dialog.
 * A call while it runs does nothing.
 */
export function useFileDialogTask(task) {
  const { setSystemDialogOpen } = useSheetStack();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function updateRunning(nextIsRunning) {
    isRunningRef.current = nextIsRunning;
    setIsRunning(nextIsRunning);
    setSystemDialogOpen(nextIsRunning);
  }

  async function runTask() {
    if (!isRunningRef.current) {
      updateRunning(true);
      await task().finally(() => updateRunning(false));
    }
  }

  return [runTask, isRunning];
}
