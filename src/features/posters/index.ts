export { NextOccasionCard } from './components/NextOccasionCard';
export { PosterOverlay } from './components/PosterOverlay';
export { PosterPreview } from './components/PosterPreview';
export {
  assertArnForFundMaterial,
  MissingArnError,
  showExportError,
} from './exportErrors';
export { useCreationWriter } from './hooks/useCreations';
export { usePosterExporter } from './hooks/usePosterExporter';
export { usePosterPrefetch } from './hooks/usePosterPrefetch';
export type { PosterSettings } from './posterSettings';
export { pickTemplate } from './templatePicker';
