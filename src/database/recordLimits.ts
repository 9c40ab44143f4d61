/** Maximum text lengths in graphemes. The server rejects a record that exceeds one. */
export const RECORD_LIMITS = {
  client: {
    name: 100,
    city: 60,
    notes: 2000,
    salutation: 40,
    tag: 30,
    tagCount: 20,
  },
  policy: { insurer: 100, planName: 100, policyNo: 40, nomineeName: 100 },
  goal: { title: 60 },
  task: { title: 120, notes: 1000 },
  creation: { heading: 40, message: 200 },
} as const;
