import { useViewExporter } from '../../../components/capture';
import { usePlatform } from '../../../platform/context';
import { useAccountGetter } from '../../../services/account';
import { createExportPath } from '../../../services/exportFiles';
import { loadBrand } from '../../brand';
import { assertArnForFundMaterial, PosterOverlay } from '../../posters';
import { EndFrame } from '../components/EndFrame';
import type { VideoDraft } from '../routes';
import type { VideoFrames } from '../videoExporter';

/** Returns a function that writes the transparent overlay and the end frame as PNG at the template's size. */
export function useFrameCapture({
  template,
  settings,
}: VideoDraft): () => Promise<VideoFrames> {
  const { fileSystem } = usePlatform();
  const getAccount = useAccountGetter();
  const exportView = useViewExporter();
  const size = { width: template.width, height: template.height };

  return async () => {
    const account = getAccount();
    const brand = await loadBrand(account, fileSystem);
    assertArnForFundMaterial(template, brand);
    const frameProps = { canvas: template, brand, settings };
    const overlay = await createExportPath(fileSystem, account, 'png');
    await exportView({
      ...size,
      path: overlay,
      render: scale => <PosterOverlay {...frameProps} scale={scale} />,
    });
    const endFrame = await createExportPath(fileSystem, account, 'png');
    await exportView({
      ...size,
      path: endFrame,
      render: scale => <EndFrame {...frameProps} scale={scale} />,
    });
    return { overlay, endFrame };
  };
}
