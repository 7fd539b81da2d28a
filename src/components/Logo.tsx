import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill="#4D6E33" />
      <Path d="M13 35h38a19 17 0 0 1-38 0Z" fill="#FFFFFF" />
      <Circle cx={25.5} cy={27} r={5.6} fill="#B9D3A0" />
      <Circle cx={38.5} cy={27} r={5.6} fill="#B9D3A0" />
      <Circle cx={32} cy={16.2} r={5.6} fill="#F6C343" />
    </Svg>
  );
}
