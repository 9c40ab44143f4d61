export * from './brand';
export { BrandColorPicker } from './components/BrandColorPicker';
export { BrandPhoto } from './components/BrandPhoto';
export { BrandPrompt } from './components/BrandPrompt';
export { BrandStrip } from './components/BrandStrip';
export { BrandStripPreview } from './components/BrandStripPreview';
export {
  FUND_BAND_HEIGHT,
  FundIdentityBand,
} from './components/FundIdentityBand';
export { PermissionDialog } from './components/PermissionDialog';
export { loadBrand, useBrand, useSampleBrand } from './hooks/useBrand';
export { useImagePicker } from './hooks/useImagePicker';
