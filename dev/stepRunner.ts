/** Simulates process death between the steps of file operations. A step is one change on disk. */
export interface StepRunner {
  /** Applies `change`, or never settles once the process is interrupted. */
  runStep: (change: () => void) => Promise<void>;
  /** Lets `stepIndex` more steps complete; the next one and all later operations never settle. */
  interruptAtStep: (stepIndex: number) => void;
  isInterrupted: () => boolean;
  /** Lets new operations run again, as after a relaunch. Interrupted ones stay pending. */
  clearInterruption: () => void;
}

export function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

export function createStepRunner(): StepRunner {
  let remainingStepCount = Infinity;
  return {
    runStep: async (change) => {
      remainingStepCount -= 1;
      if (remainingStepCount < 0) await waitForever();
      change();
    },
    interruptAtStep: (stepIndex) => {
      remainingStepCount = stepIndex;
    },
    isInterrupted: () => remainingStepCount < 0,
    clearInterruption: () => {
      remainingStepCount = Infinity;
    },
  };
}
