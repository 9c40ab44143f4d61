import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { usePlatform } from '../../platform/context';
import type { FilePath, PixelSize } from '../../platform/types';
import { ImageTrackerContext } from './CaptureImage';
import { createImageTracker } from './imageTracker';

interface ExportRequest extends PixelSize {
  path: FilePath;
  /** Returns the content, laid out in image pixels multiplied by `scale`. */
  render: (scale: number) => ReactElement;
}

type ExportView = (request: ExportRequest) => Promise<void>;

interface ExportJob extends ExportRequest {
  id: number;
  settle: (result: Promise<void>) => void;
}

const CaptureContext = createContext<ExportView | null>(null);

function waitForFrame(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => resolve()));
}

/** Lays the job out at one device pixel per image pixel, so that the capture is not resampled. */
function CaptureTarget({ job }: { job: ExportJob }): ReactElement {
  const { viewCapture } = usePlatform();
  const viewRef = useRef<View>(null);
  const [tracker] = useState(createImageTracker);
  const scale = 1 / PixelRatio.get();

  useEffect(() => {
    async function captureTarget(): Promise<void> {
      await tracker.waitUntilLoaded();
      // The first frame mounts the native views and the second draws them.
      await waitForFrame();
      await waitForFrame();
      if (!viewRef.current) {
        throw new Error(
          `The view for ${job.path} was unmounted before its capture`,
        );
      }
      await viewCapture.captureView(
        viewRef.current,
        { width: job.width, height: job.height },
        job.path,
      );
    }
    job.settle(captureTarget());
  }, [job, tracker, viewCapture]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={{ width: job.width * scale, height: job.height * scale }}
    >
      <ImageTrackerContext.Provider value={tracker}>
        {job.render(scale)}
      </ImageTrackerContext.Provider>
    </View>
  );
}

/** Renders pending exports beneath `children`, which must be opaque. */
export function CaptureProvider({ children }: PropsWithChildren): ReactElement {
  const [jobs, setJobs] = useState<ExportJob[]>([]);
  const nextIdRef = useRef(0);

  const exportView = useCallback<ExportView>(async request => {
    const id = nextIdRef.current++;
    try {
      await new Promise<void>(settle =>
        setJobs(current => [...current, { ...request, id, settle }]),
      );
    } finally {
      setJobs(current => current.filter(job => job.id !== id));
    }
  }, []);

  return (
    <CaptureContext.Provider value={exportView}>
      <View style={styles.hiddenLayer} pointerEvents="none" aria-hidden>
        {jobs.map(job => (
          <CaptureTarget key={job.id} job={job} />
        ))}
      </View>
      {children}
    </CaptureContext.Provider>
  );
}

/** Returns a function that renders an element off screen and writes it as a PNG of an exact size. */
export function useViewExporter(): ExportView {
  return useRequiredContext(CaptureContext, 'CaptureContext');
}

const styles = StyleSheet.create({
  hiddenLayer: { position: 'absolute', top: 0, left: 0 },
});
