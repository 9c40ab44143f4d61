import sharp from 'sharp';

/** Flat colours that no artwork uses, so that a test can find each image in an exported poster. */
export const sampleImageColors = { photo: '#BFD7F2', logo: '#1D3FA8' };

const photoSvg = `
<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">
  <rect width="600" height="600" fill="${sampleImageColors.photo}"/>
  <path d="M160 280c0-130 60-190 140-190s140 60 140 190c0 70 20 130 10 190H150c-10-60 10-120 10-190z" fill="#2B1B17"/>
  <path d="M70 600c10-110 90-150 180-165h100c90 15 170 55 180 165z" fill="#9D174D"/>
  <path d="M255 360h90v80c0 70-90 70-90 0z" fill="#C98E63"/>
  <path d="M365 437l62 17c-50 70-110 115-177 146h-95c90-35 160-85 210-163z" fill="#F5B942"/>
  <ellipse cx="300" cy="272" rx="100" ry="122" fill="#DFA57A"/>
  <path d="M192 270c-5-95 45-135 108-135s113 40 108 135c-25-25-80-50-108-95-28 45-83 70-108 95z" fill="#2B1B17"/>
  <circle cx="262" cy="282" r="9" fill="#2B1B17"/><circle cx="338" cy="282" r="9" fill="#2B1B17"/>
  <circle cx="300" cy="244" r="6" fill="#9D174D"/>
  <path d="M266 335c18 24 50 24 68 0z" fill="#FFF" stroke="#9A3B3B" stroke-width="7" stroke-linejoin="round"/>
</svg>`;

const logoSvg = `
<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
  <path d="M200 16l160 52v122c0 96-64 164-160 196C104 354 40 286 40 190V68z" fill="${sampleImageColors.logo}"/>
  <path d="M96 196a104 104 0 0 1 208 0z" fill="#FFF"/>
  <path d="M200 196v80a22 22 0 0 1-44 0" fill="none" stroke="#F5B942" stroke-width="16" stroke-linecap="round"/>
</svg>`;

/** A 600x600 JPEG portrait. */
export function createSamplePhoto(): Promise<Buffer> {
  return sharp(Buffer.from(photoSvg)).jpeg({ quality: 92 }).toBuffer();
}

/** A 400x400 PNG with a transparent background. */
export function createSampleLogo(): Promise<Buffer> {
  return sharp(Buffer.from(logoSvg)).png().toBuffer();
}
