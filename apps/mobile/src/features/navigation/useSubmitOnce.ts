import { useRef } from "react";

/** Ignores calls after the first, so that a double tap saves once. Return false to allow another. */
export function useSubmitOnce<Parameters extends unknown[]>(
  submit: (...parameters: Parameters) => boolean | void,
): (...parameters: Parameters) => void {
  const isSubmitted = useRef(false);
  return (...parameters) => {
    if (!isSubmitted.current) isSubmitted.current = submit(...parameters) !== false;
  };
}
