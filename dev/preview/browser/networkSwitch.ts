import type { DeviceStore } from '../../stand-ins/deviceStore';

// No Blob is registered at this URL, so loading it is a network error.
const unreachableUrl = 'blob:offline';

/** While the network switch is off, requests and images from other origins fail. */
export function installNetworkSwitch(store: DeviceStore): void {
  function isBlocked(url: string | URL): boolean {
    const { protocol, origin } = new URL(url, location.href);
    return (
      !store.getState().switches.isOnline &&
      protocol.startsWith('http') &&
      origin !== location.origin
    );
  }

  const fetchOnline = window.fetch.bind(window);
  window.fetch = (input, init) =>
    isBlocked(input instanceof Request ? input.url : input)
      ? fetchOnline(unreachableUrl)
      : fetchOnline(input, init);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      super.open(method, isBlocked(url) ? unreachableUrl : url);
    }
  };

  // React Native Web loads every image through `new Image()` before it shows it.
  window.Image = new Proxy(window.Image, {
    construct(ImageElement) {
      const image = new ImageElement();
      return Object.defineProperty(image, 'src', {
        get: () => image.getAttribute('src'),
        set: (url: string) =>
          image.setAttribute('src', isBlocked(url) ? unreachableUrl : url),
      });
    },
  });
}
