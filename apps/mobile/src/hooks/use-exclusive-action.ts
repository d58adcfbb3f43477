import { useRef, useState } from "react";

/**
 * `runExclusively` ignores a call while an earlier action is running. State alone cannot: two taps
 * can arrive before the render that disables the button.
 */
export function useExclusiveAction() {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runExclusively(action: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runExclusively };
}
