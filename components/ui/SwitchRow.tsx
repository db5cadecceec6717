import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '@/core/theme/ThemeProvider';
import { THEMES } from '@/core/theme/tokens';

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
  const thumbColor = THEMES.light.colors.card;
  // react-native-web takes the thumb's colour in the on state from a prop of its own.
  const thumbProps = { thumbColor, activeThumbColor: thumbColor };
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
            <Switch
              {...thumbProps}
              value={isOn}
              trackColor={{ false: tones.neutral.accent, true: colors.primary }}
            />
          </View>
        }
      />
    </RowGroup>
  );
}
