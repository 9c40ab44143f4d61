/** Colors of visiting cards and of a video's end frame, beside `posterColors` and the brand's own. */
export const cardColors = {
  cream: '#FFF9EE',
  mist: '#F1F5F9',
  midnight: '#070B18',
  brass: '#D9A441',
  champagne: '#F6DFA4',
  /** Maximum contrast for scanners. */
  qrCode: '#000000',
} as const;
