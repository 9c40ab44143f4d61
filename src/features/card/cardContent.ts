import type { Brand } from '../brand';

/** What every design draws. */
export interface CardContent {
  brand: Brand;
  /** Without the protocol. Empty unless the website is published. */
  websiteAddress: string;
  /** Null draws a symbol instead, for a thumbnail. */
  qrValue: string | null;
}
