import { useState } from 'react';

export interface ChartSelection<Item> {
  selectedItem: Item | undefined;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Selects the latest item until the user touches another. */
export function useChartSelection<Item>(items: readonly Item[]): ChartSelection<Item> {
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const selectedIndex = Math.min(touchedIndex, items.length - 1);
  return { selectedItem: items[selectedIndex], selectedIndex, onSelect: setTouchedIndex };
}
