import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';

/** Each screen declares its own `ScreenProps`, which the navigator supplies. */
export type ScreenLoader = () => Promise<{ default: ComponentType<never> }>;

/**
 * Loads a screen's module when the screen first mounts. It replaces `React.lazy`, because React
 * keeps a Suspense fallback for at least 300 ms, which would leave a whole transition blank.
 */
export function createLazyScreen(loadScreen: ScreenLoader): ComponentType {
  let loadedScreen: ComponentType | undefined;

  return function LazyScreen(props): ReactElement | null {
    const [Screen, setScreen] = useState(() => loadedScreen);
    const [loadError, setLoadError] = useState<unknown>(null);

    useEffect(() => {
      if (!Screen) {
        loadScreen().then(screenModule => {
          loadedScreen = screenModule.default as ComponentType;
          setScreen(() => loadedScreen);
        }, setLoadError);
      }
    }, [Screen]);

    if (loadError) {
      throw loadError;
    }
    return Screen ? <Screen {...props} /> : null;
  };
}
