/** Colors of the website thumbnails. They mirror server/views/styles and never follow the app's theme. */
export const websiteColors = {
  white: '#FFFFFF',
  onBrandFaint: '#FFFFFF80',
  classic: { ground: '#FFFFFF', card: '#F1F5F9', line: '#CBD5E1' },
  elegant: {
    ground: '#FBF7EF',
    card: '#F3E7CF',
    line: '#D9C9A8',
    gold: '#B4893C',
  },
  modern: { ground: '#0C1017', card: '#1E2634', line: '#475569' },
} as const;
