import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';
import { SIZE } from '../../config/theme';
import type { Tone } from './Text';
import { useColors } from './theme';

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; tone?: Tone; size?: number };

/** Decorative: the control around it carries the label. */
export const Icon = memo(function Icon({ name, tone = 'muted', size = SIZE.icon }: Props): ReactElement {
  return (
    <Feather
      name={name}
      size={size}
      color={useColors()[tone]}
      style={{ width: size, height: size }}
      aria-hidden
    />
  );
});
