import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  label: string;
  valueText: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is picked elsewhere, in a sheet or a dialog. */
export function SelectField({ valueText, icon, onPress, ...fieldProps }: SelectFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={onPress}
        style={[boxStyles.box, Boolean(fieldProps.error) && boxStyles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <AppText variant="rowTitle" weight="regular" style={boxStyles.value}>
          {valueText}
        </AppText>
        {!icon && <Icon name="chevron-down" size={18} />}
      </Touchable>
    </Field>
  );
}
