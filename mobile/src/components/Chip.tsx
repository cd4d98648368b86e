import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTint } from '../theme/accent';
import { colors } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Leave it out for a shortcut that has no state. */
  isSelected?: boolean;
  role?: 'checkbox' | 'radio';
}

export const Chip = ({
  label,
  onPress,
  icon,
  isSelected,
  role = 'checkbox',
}: ChipProps): ReactNode => {
  const { solid, fill } = useTint();
  const tone = isSelected ? 'accent' : 'plain';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && { borderColor: solid, backgroundColor: fill }]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
});
