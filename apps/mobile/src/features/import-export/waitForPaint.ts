/** Lets the screen draw its latest state before the next piece of synchronous work. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Runs `steps` to its result, letting the screen draw before each step. */
export async function runBetweenPaints<Result>(steps: Generator<void, Result>): Promise<Result> {
  await waitForPaint();
  const step = steps.next();
  return step.done ? step.value : runBetweenPaints(steps);
}
