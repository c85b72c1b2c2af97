import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { logoColors } from "../../constants/theme";

export function Logo({ size = 64 }: { size?: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={logoColors.tile} />
      <Path d="M32 0v20" stroke={logoColors.line} strokeWidth={2.5} />
      <Rect x={27.5} y={17} width={9} height={6} rx={1.5} fill={logoColors.line} />
      <Path d="M24 25h16l4 7-12 23-12-23z" fill={logoColors.bob} />
      <Path d="M32 25h8l4 7-12 23z" fill={logoColors.bobShade} />
    </Svg>
  );
}
