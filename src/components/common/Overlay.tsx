import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { create } from 'zustand';
import { createStyles } from '../../theme';

// Dialogs and sheets render above the navigators rather than in React Native's Modal, because
// iOS refuses to present a picker or the share sheet while a Modal is being dismissed.

const useOverlayStore = create<{ nodes: Map<string, ReactNode> }>()(() => ({
  nodes: new Map(),
}));

function setOverlayNode(id: string, node: ReactNode): void {
  const nodes = new Map(useOverlayStore.getState().nodes);
  if (node === null) {
    nodes.delete(id);
  } else {
    nodes.set(id, node);
  }
  useOverlayStore.setState({ nodes });
}

/** Renders every mounted `Overlay` above `children`, and hides all but the top layer from screen readers. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const nodes = useOverlayStore(state => state.nodes);
  return (
    <View style={styles.fill}>
      <View
        style={styles.fill}
        aria-hidden={nodes.size > 0}
        collapsable={false}
      >
        {children}
      </View>
      {[...nodes].map(([id, node], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          aria-hidden={index < nodes.size - 1}
          collapsable={false}
        >
          {node}
        </View>
      ))}
    </View>
  );
}

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Called for a press on the scrim and for Android's Back. */
  onClose: () => void;
}

export function Overlay({ label, onClose, children }: OverlayProps): null {
  const id = useId();
  const styles = useStyles();

  useLayoutEffect(() => {
    setOverlayNode(
      id,
      <View
        style={StyleSheet.absoluteFill}
        role="dialog"
        aria-label={label}
        aria-modal
        collapsable={false}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          style={[StyleSheet.absoluteFill, styles.scrim]}
          onPress={onClose}
          accessible={false}
          tabIndex={-1}
        />
        {children}
      </View>,
    );
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setOverlayNode(id, null);
  }, [id]);

  // Back goes to the newest listener, so subscribing again would let a covered overlay take it.
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeOverlay();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return null;
}

const useStyles = createStyles(colors => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
}));
