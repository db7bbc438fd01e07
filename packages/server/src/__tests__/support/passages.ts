let passageCount = 0;

/** Builds a valid row of the passage file: 10.00 euros on 10 March 2025. */
export function buildPassageRow(
  tagNumber: string,
  overrides: Record<string, string> = {}
) {
  passageCount += 1;
  return {
    passage_id: `P${passageCount}`,
    tag_number: tagNumber,
    occurred_at: '2025-03-10T08:00:00Z',
    entry_station: 'Vienne',
    exit_station: 'Montélimar Nord',
    vehicle_class: '1',
    amount_eur: '10.00',
    ...overrides,
  };
}
