import Svg, { Path, Rect } from "react-native-svg";
import { colors } from "../../styles/index.js";

const FLOOR_TOPS = [96, 120, 144, 168];
const WINDOW_LEFTS = [62, 92, 122, 152];

/** A building under a crane, for an ink background. */
const Skyline = () => (
  <Svg
    width="100%"
    height="100%"
    viewBox="0 0 300 192"
    preserveAspectRatio="xMidYMax meet"
    aria-hidden
  >
    <Path
      d="M56 96V58M86 96V58M116 96V72M146 96V72M176 96V72M56 74h32"
      stroke={colors.inputBorder}
      strokeWidth={4}
    />
    <Rect x={52} y={92} width={128} height={100} fill={colors.teal} />
    {FLOOR_TOPS.flatMap((top, row) =>
      WINDOW_LEFTS.map((left, column) => (
        <Rect
          key={`${top}-${left}`}
          x={left}
          y={top + 4}
          width={18}
          height={13}
          rx={1.5}
          fill={row === 1 && column === 2 ? colors.amber : colors.tealLight}
        />
      )),
    )}
    <Path
      d="M228 192V8M108 28h172M228 8L128 28M228 8l50 20"
      stroke={colors.amber}
      strokeWidth={3}
      fill="none"
    />
    <Path d="M146 28v24" stroke={colors.onInkMuted} strokeWidth={1.5} />
    <Rect x={112} y={52} width={68} height={7} rx={1.5} fill={colors.amber} />
  </Svg>
);

export default Skyline;
