import { Children, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { CardSlice } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, rounded, spacing } from '@/constants/theme';

export function MenuGroup({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {title && (
        <Text variant="section" role="heading" color={colors.muted} style={styles.heading}>
          {title}
        </Text>
      )}
      {rows.map((row, index) => (
        <CardSlice key={index} first={index === 0} last={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

interface Labelled {
  icon: IconName;
  title: string;
  detail?: string;
}

export function MenuLink({
  icon,
  title,
  detail,
  color,
  onPress,
}: Labelled & { color?: string; onPress: () => void }) {
  return (
    <Row
      leading={<IconTile icon={icon} color={color} />}
      title={title}
      details={[detail]}
      trailing={<Icon name="chevron-right" color={colors.muted} />}
      onPress={onPress}
    />
  );
}

interface Control<Value> extends Labelled {
  value: Value;
  onChange: (value: Value) => void;
}

/** react-native-web colours the thumb of a switch that is on by a prop of its own. */
const THUMB = { thumbColor: colors.text, activeThumbColor: colors.text };

export function MenuSwitch({ icon, title, detail, value, onChange }: Control<boolean>) {
  const toggle = () => onChange(!value);
  return (
    <Touchable role="switch" aria-label={title} aria-checked={value} onPress={toggle}>
      <Row
        leading={<IconTile icon={icon} />}
        title={title}
        details={[detail]}
        trailing={
          <View aria-hidden style={styles.inert}>
            <Switch
              value={value}
              trackColor={{ false: colors.pressed, true: colors.accent }}
              ios_backgroundColor={colors.pressed}
              {...THUMB}
            />
          </View>
        }
      />
    </Touchable>
  );
}

export function MenuChoice<Value extends string>(
  props: Control<Value> & { options: readonly Value[]; labelOf: (option: Value) => string },
) {
  const { icon, title, detail, value, onChange, options, labelOf } = props;
  return (
    <>
      <Row leading={<IconTile icon={icon} />} title={title} details={[detail]} />
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            pressedColor={option === value ? colors.accentPressed : colors.pressed}
            style={[styles.option, option === value && styles.chosen]}
          >
            <Text
              variant="title"
              color={option === value ? colors.onAccent : colors.text}
              style={styles.optionLabel}
            >
              {labelOf(option)}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: spacing.hair, marginBottom: spacing.tight },
  inert: { pointerEvents: 'none' },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.tight,
    paddingHorizontal: spacing.edge,
    paddingBottom: spacing.edge,
  },
  option: {
    ...rounded('tile'),
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.tight,
    backgroundColor: colors.inset,
  },
  chosen: { backgroundColor: colors.accent },
  optionLabel: { textAlign: 'center' },
});
