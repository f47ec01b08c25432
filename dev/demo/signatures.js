const POINT_COUNT = 160;

/** A cursive stroke of `loopCount` loops, as a signature path. */
export const drawSignaturePath = (loopCount) => {
  const points = Array.from({ length: POINT_COUNT }, (_value, index) => {
    const progress = index / POINT_COUNT;
    const angle = progress * loopCount * 2 * Math.PI;
    const radius = 30 + 65 * Math.abs(Math.cos(progress * loopCount)) * (1 - progress);
    const x = 90 + 420 * progress + 34 * Math.sin(angle) - 0.3 * radius * Math.cos(angle);
    const y = 180 - 40 * progress + radius * Math.cos(angle);
    return `${Math.round(x)} ${Math.round(y)}`;
  });
  return `M${points.join("L")}`;
};
