import { fakeContent } from '../../../dev/fake-server/fixtures/content';
import {
  getDownloadTarget,
  recommendResolution,
  type Wallpaper,
} from './wallpapers';

const wallpaper = fakeContent.find(
  ({ kind }) => kind === 'wallpaper',
) as Wallpaper;

it.each([
  [720, 1600, 'hd'],
  [1080, 1920, 'hd'],
  [1080, 2400, 'qhd'],
  [2400, 1080, 'qhd'],
  [1440, 3200, 'uhd'],
  [3000, 5000, 'uhd'],
])(
  'recommends for a %ix%i screen the resolution %s',
  (width, height, expected) => {
    expect(recommendResolution(wallpaper, { width, height })).toBe(expected);
  },
);

it.each([
  ['https://cdn.example.com/a.jpg', 'jpg', 'image/jpeg'],
  ['https://cdn.example.com/a.PNG?version=2', 'png', 'image/png'],
  ['https://cdn.example.com/a.png/download', 'jpg', 'image/jpeg'],
])('stores %s as %s', (url, extension, mimeType) => {
  const { details } = wallpaper;
  const files = { ...details.files, hd: { ...details.files.hd, url } };
  expect(
    getDownloadTarget({ ...wallpaper, details: { ...details, files } }, 'hd'),
  ).toEqual({
    path: `cache/wallpapers/pehchaan-wallpaper-sunrise-hd.${extension}`,
    mimeType,
  });
});
