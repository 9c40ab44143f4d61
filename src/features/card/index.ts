export { Backdrop } from './components/parts/Backdrop';
export { Box, CanvasScaleContext, CanvasText } from './components/parts/canvas';
export { LogoTile } from './components/parts/LogoTile';
export { NameBlock } from './components/parts/NameBlock';
export { Photo } from './components/parts/Photo';
export { Rosette } from './components/parts/Rosette';
