import {MAX_LABEL_LENGTH} from '../../api/tableCodes';
import {convertToTurkishLowerCase} from '../../utils/text';

export const MAX_BATCH_SIZE = 200;
/** Leaves room for a space and a table's number. */
export const MAX_PREFIX_LENGTH = MAX_LABEL_LENGTH - 4;

function normalizeLabel(label: string): string {
  return convertToTurkishLowerCase(label.trim());
}

export function isLabelTaken(label: string, takenLabels: readonly string[]) {
  return takenLabels.map(normalizeLabel).includes(normalizeLabel(label));
}

/** Returns `count` numbered labels with the lowest numbers that are not taken. */
export function buildNumberedLabels(
  prefix: string,
  count: number,
  takenLabels: readonly string[],
): string[] {
  const normalizedTakenLabels = new Set(takenLabels.map(normalizeLabel));
  const labels: string[] = [];
  for (let number = 1; labels.length < count; number += 1) {
    const label = `${prefix.trim()} ${number}`.trim();
    if (!normalizedTakenLabels.has(normalizeLabel(label))) {
      labels.push(label);
    }
  }
  return labels;
}

/** Groups a code as it is printed on its card: "DEM0 CAFE". */
export function formatTableCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
