interface DoublingTime {
  /** 72 / rate. */
  estimatedYears: number;
  /** With yearly compounding. */
  exactYears: number;
}

export function calculateDoublingTime(annualRatePercent: number): DoublingTime {
  return {
    estimatedYears: 72 / annualRatePercent,
    exactYears: Math.LN2 / Math.log1p(annualRatePercent / 100),
  };
}
