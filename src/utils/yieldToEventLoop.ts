/** Lets pending input, drawing and network calls run before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
