import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Svg, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../src/shared/config/theme';
import type { BoundingBox } from '../../src/shared/services/camera';
import { FRAME_HEIGHT, FRAME_WIDTH, type SceneObject } from './scenes';

/** Drawn 100 units wide, then scaled to `box`. */
function BusShape({ box }: { box: BoundingBox }): ReactElement {
  return (
    <G transform={`translate(${box.x} ${box.y}) scale(${box.width / 100})`}>
      <Path d="M9 124h15v14H9zM76 124h15v14H76zM-8 40h5v17h-5zM103 40h5v17h-5z" fill="#0B0C0F" />
      <Rect width={100} height={130} rx={11} fill="#5C9E38" />
      <Rect x={7} y={7} width={86} height={24} rx={4} fill="#0B0C0F" />
      <Rect x={7} y={35} width={86} height={56} rx={5} fill="#1D2733" />
      <Path d="M58 35h14L42 91H28z" fill="#2A3848" />
      <Circle cx={16} cy={107} r={5.5} fill="#F4F4EE" />
      <Circle cx={84} cy={107} r={5.5} fill="#F4F4EE" />
      <Rect x={30} y={113} width={40} height={10.5} rx={2} fill="#0B0C0F" />
    </G>
  );
}

function BoardShape({ kind, box }: SceneObject): ReactElement {
  return (
    <G>
      {kind === 'pole' && (
        <Rect x={box.x + box.width / 2 - 12} y={box.y} width={24} height={640} fill="#9AA3B2" />
      )}
      <Rect {...box} rx={20} fill="#F4F4EE" />
    </G>
  );
}

export function SceneDrawing({ objects }: { objects: readonly SceneObject[] }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${FRAME_WIDTH} ${FRAME_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={FRAME_WIDTH} height={FRAME_HEIGHT} fill="#3E4654" />
      <Path d="M0 560V250h110v90h80v220zM520 560V300h90V200h110v360z" fill="#333A47" />
      <Rect y={560} width={FRAME_WIDTH} height={720} fill="#2E333B" />
      <Path d="M220 560h280l420 720H-200z" fill="#22252B" />
      <Path d="M360 580v700" stroke="#5A6170" strokeWidth={8} strokeDasharray="60 50" />
      {objects.map((object, objectIndex) => (
        <G key={objectIndex}>
          {object.kind === 'bus' ? <BusShape box={object.box} /> : <BoardShape {...object} />}
          {object.lines.map(({ text, box }) => (
            <Text
              key={text}
              x={box.x + box.width / 2}
              y={box.y + box.height}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.extraBold}
              fontSize={box.height * 1.3}
              fill={object.kind === 'bus' ? '#FFA52C' : '#0B0C0F'}
            >
              {text}
            </Text>
          ))}
        </G>
      ))}
    </Svg>
  );
}
