import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

/** A drawing inherits its outline and its default fill from `Illustration`. */
interface DrawingProps {
  ink: string;
  tint: string;
}

export function TentDrawing({ ink, tint }: DrawingProps): ReactNode {
  return (
    <>
      <Path d="M31 96h158v57H31z" />
      <Path d="M110 45 202 96H18z" />
      <Path d="M110 45 70 96H44zM110 45l13 51H97zM110 45l66 51h-26z" fill={ink} strokeWidth={1} />
      <Path d="M110 45V14l24 8-24 8" fill={ink} />
      <Path d="M90 153v-17a20 20 0 0 1 40 0v17z" fill={ink} />
      <Path d="m60 111 9 13-9 13-9-13zM160 111l9 13-9 13-9-13z" fill={tint} />
      <Path d="M5 153h210" />
    </>
  );
}

export function BellDrawing({ ink, tint }: DrawingProps): ReactNode {
  return (
    <>
      <Circle cx={110} cy={29} r={8} />
      <Circle cx={110} cy={139} r={14} fill={ink} />
      <Path d="M110 35c-25 0-40 19-40 44 0 22-4 32-13 43h106c-9-11-13-21-13-43 0-25-15-44-40-44z" />
      <Path d="m88 76 8 13-8 13-8-13zM132 76l8 13-8 13-8-13z" fill={tint} />
      <Path d="m110 70 11 19-11 19-11-19z" fill={ink} />
      <Rect transform="translate(50 122)" width={120} height={13} rx={6.5} />
      <Path d="M52 44a62 62 0 0 0-11 34M34 34a84 84 0 0 0-13 38" fill="none" />
      <Path d="M168 44a62 62 0 0 1 11 34M186 34a84 84 0 0 1 13 38" fill="none" />
    </>
  );
}

export function CloudDrawing({ ink, tint }: DrawingProps): ReactNode {
  return (
    <>
      <Path d="M56 118a29 29 0 0 1-2-58 44 44 0 0 1 82-8 33 33 0 1 1 24 66z" />
      <Path d="M76 74a44 44 0 0 1 60 0M87 87a28 28 0 0 1 38 0" fill="none" />
      <Circle cx={106} cy={100} r={3.5} fill={ink} />
      <Path d="m82 54 50 53" />
      <Path d="m74 131 7 11-7 11-7-11zM146 131l7 11-7 11-7-11z" fill={tint} />
      <Path d="m110 137 7 11-7 11-7-11z" fill={ink} />
    </>
  );
}

export function CalendarDrawing({ ink, tint }: DrawingProps): ReactNode {
  return (
    <>
      <Rect transform="translate(44 36)" width={132} height={114} rx={14} />
      <Path d="M44 66V50a14 14 0 0 1 14-14h104a14 14 0 0 1 14 14v16z" fill={ink} />
      <Rect transform="translate(70 23)" width={10} height={26} rx={5} />
      <Rect transform="translate(140 23)" width={10} height={26} rx={5} />
      <Path
        d="m69 80 8 11-8 11-8-11zM96 80l8 11-8 11-8-11zM69 114l8 11-8 11-8-11zM151 114l8 11-8 11-8-11z"
        fill={tint}
      />
      <Path
        d="m124 80 8 11-8 11-8-11zM151 80l8 11-8 11-8-11zM96 114l8 11-8 11-8-11zM124 114l8 11-8 11-8-11z"
        fill={ink}
      />
    </>
  );
}

export function SignpostDrawing({ ink, tint }: DrawingProps): ReactNode {
  return (
    <>
      <Path d="M104 156V24a6 6 0 0 1 12 0v132z" />
      <Path d="m104 128 12-9v10l-12 9zM104 147l12-9v10l-11 8h-1z" fill={ink} strokeWidth={1} />
      <Path d="M70 36h92l18 16-18 16H70z" fill={ink} />
      <Path d="M150 78H58L40 94l18 16h92z" />
      <Path d="m92 43 7 9-7 9-7-9zM116 43l7 9-7 9-7-9zM140 43l7 9-7 9-7-9z" fill={tint} strokeWidth={0} />
      <Path d="M70 94h38M120 94h14" />
      <Path d="M30 156h160M62 156l-5-10M68 156l3-13M154 156l4-11" />
    </>
  );
}
