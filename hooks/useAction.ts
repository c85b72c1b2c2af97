import { useRef, useState } from "react";

import { showErrorToast } from "../components/feedback/toast";

/**
 * Wraps an asynchronous handler for a control: a second tap while it runs is ignored, and a
 * failure is shown as a toast. Returns the handler and whether it is running.
 */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): [runAction: (...parameters: Parameters) => void, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  function runAction(...parameters: Parameters): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...parameters)
      .catch(showErrorToast)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [runAction, isRunning];
}
