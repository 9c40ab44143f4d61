import { render, screen } from '@testing-library/react-native';
import { CaptureImage } from './CaptureImage';

it("turns off Android's downsampling for a full-resolution image", () => {
  render(
    <CaptureImage uri="file:///picture.jpg" isFullResolution style={null} />,
  );

  expect(screen.root.props.resizeMethod).toBe('none');
});
