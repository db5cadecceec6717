import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '@/core/theme/ThemeProvider';

import { RowGroup } from './Card';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, and the platform's switch only shows its state. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <RowGroup>
      <ListRow
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        title={label}
        subtitle={description}
        onPress={() => onChange(!isOn)}
        trailing={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch value={isOn} trackColor={{ false: tones.neutral.accent, true: colors.primary }} />
          </View>
        }
      />
    </RowGroup>
  );
}
