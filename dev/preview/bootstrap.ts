const minimumDesktopWidth = 860;

// A wide window shows the panel, which loads this page again in a phone-sized iframe.
const isDesktop =
  window === window.parent && window.innerWidth >= minimumDesktopWidth;
const container = document.getElementById('root') as HTMLElement;

if (isDesktop) {
  const { mountDesktop } = await import('./panel/Desktop');
  mountDesktop(container);
} else {
  const { mountPhone } = await import('../main');
  await mountPhone(container);
}

export {};
