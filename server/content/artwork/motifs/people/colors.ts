/** Jewellery, buttons and embroidery. */
export const TRIM_GOLD = '#F6BE3A';
