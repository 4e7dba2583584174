// A message task, unlike setTimeout, has no minimum delay and is not throttled in a hidden tab.
const { port1, port2 } = new MessageChannel();
const waitingResolvers: (() => void)[] = [];
port1.onmessage = () => waitingResolvers.shift()?.();

export function yieldControl(): Promise<void> {
  port2.postMessage(null);
  return new Promise((resolve) => waitingResolvers.push(resolve));
}

export async function waitForRender(): Promise<void> {
  if (!document.hidden) await new Promise(requestAnimationFrame);
  await yieldControl();
}

const requestBrowserFrame = window.requestAnimationFrame.bind(window);
const deferredFrameCallbacks: FrameRequestCallback[] = [];
let suspensionCount = 0;

export async function suspendRendering(task: () => Promise<void>): Promise<void> {
  suspensionCount++;
  window.requestAnimationFrame = (callback) => -deferredFrameCallbacks.push(callback);
  try {
    await task();
  } finally {
    if (--suspensionCount === 0) window.requestAnimationFrame = requestBrowserFrame;
    for (const callback of new Set(deferredFrameCallbacks.splice(0))) requestBrowserFrame(callback);
  }
}
