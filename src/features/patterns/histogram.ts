import { computeMean } from '@/lib/numbers';

/** Element `n` is the number of samples whose value is `n`. */
export type Histogram = number[];

export type Distribution = {
  count: number;
  mean: number;
  median: number;
  minimum: number;
  maximum: number;
};

export function createHistogram(length: number): Histogram {
  return new Array<number>(length).fill(0);
}

/** Returns the sample at zero-based `rank` in ascending order. */
function findValueAtRank(histogram: Histogram, rank: number): number {
  let cumulativeCount = 0;
  return histogram.findIndex((count) => {
    cumulativeCount += count;
    return cumulativeCount > rank;
  });
}

/** Returns null when `histogram` has no samples. */
export function describeHistogram(histogram: Histogram): Distribution | null {
  let count = 0;
  let sum = 0;
  for (let value = 0; value < histogram.length; value++) {
    count += histogram[value];
    sum += histogram[value] * value;
  }
  if (count === 0) return null;

  const lowerMiddle = findValueAtRank(histogram, Math.floor((count - 1) / 2));
  const upperMiddle = findValueAtRank(histogram, Math.floor(count / 2));
  return {
    count,
    mean: computeMean(sum, count),
    median: (lowerMiddle + upperMiddle) / 2,
    minimum: findValueAtRank(histogram, 0),
    maximum: findValueAtRank(histogram, count - 1),
  };
}
